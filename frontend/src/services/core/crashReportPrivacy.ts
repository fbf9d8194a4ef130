import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';
import { redactMessage } from './redactMessage';

function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, os, device, react_native_context: runtime } = event.contexts ?? {};
  return {
    ...event,
    message: event.message && redactMessage(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactMessage(exception.value ?? ''),
      })),
    },
    // A device is often named after its owner.
    contexts: { app, os, device: device && { ...device, name: undefined }, react_native_context: runtime },
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    request: undefined,
    user: undefined,
  };
}

export const crashReportPrivacyOptions = {
  sendDefaultPii: false,
  // Breadcrumbs hold console output and signed URLs. Native crashes bypass `beforeSend` and `beforeBreadcrumb`,
  // but the native SDKs honour this limit.
  maxBreadcrumbs: 0,
  beforeSend: scrubEvent,
} satisfies ReactNativeOptions;
