import { isApplicationActive, planAlerts, planReminders, SECOND_MS, type NotificationState } from '@rolelight/domain';
import { formatAlert, formatReminder } from '../../formatting/notifications';
import type { Services } from '../../services/types';
import { readHandledEventIds, removeHandledEventIds, writeHandledEventIds } from './handledEvents';
import { removeKnownRecords } from './knownRecords';

// iOS rejects a trigger whose time passes before the native call runs.
const MIN_TRIGGER_DELAY_MS = SECOND_MS;

type SyncServices = Pick<Services, 'notifier' | 'backgroundTask' | 'storage' | 'crashReporter' | 'getCurrentTime'>;

interface SyncInput extends Pick<NotificationState, 'progressList' | 'settings'> {
  uid: string;
  getServerTime: () => number;
  /** Required when `progressList` omits applications. */
  hasActiveApplication?: boolean;
}

// The app and the background task share one JavaScript runtime, so this serialises their read-modify-write cycles.
let lastOperation = Promise.resolve();

function runExclusively({ crashReporter }: SyncServices, operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation).catch(crashReporter.reportError);
  return lastOperation;
}

async function readState({ storage }: SyncServices, input: SyncInput): Promise<NotificationState> {
  const { uid, progressList, settings, getServerTime } = input;
  return { progressList, settings, handledEventIds: await readHandledEventIds(storage, uid), now: getServerTime() };
}

async function deliverAlerts(services: SyncServices, input: SyncInput): Promise<void> {
  const { notifier, storage } = services;
  const { alerts, handledEventIds } = planAlerts(await readState(services, input));
  // Written first: with full storage, the reverse order would repeat the alerts on every sync.
  await writeHandledEventIds(storage, input.uid, handledEventIds);
  if ((await notifier.getPermission()) !== 'granted') return;
  await Promise.all(alerts.map((alert) => notifier.present(formatAlert(alert, input.settings.showsCompanyNames))));
}

async function reconcileReminders(services: SyncServices, input: SyncInput): Promise<void> {
  const { notifier, getCurrentTime } = services;
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const reminders = isPermitted ? planReminders(await readState(services, input)) : [];
  const plannedIds = new Set(reminders.map(({ id }) => id));

  for (const scheduledId of await notifier.listScheduledIds()) {
    if (!plannedIds.has(scheduledId)) await notifier.cancelScheduled(scheduledId);
  }
  // Existing reminders are replaced too, because the device's time zone or clock offset may have changed.
  for (const reminder of reminders) {
    const delayMs = reminder.triggerAt - input.getServerTime();
    if (delayMs < MIN_TRIGGER_DELAY_MS) continue;
    await notifier.schedule(formatReminder(reminder, input.settings.showsCompanyNames), getCurrentTime() + delayMs);
  }
}

async function updateBackgroundTask({ notifier, backgroundTask }: SyncServices, input: SyncInput): Promise<void> {
  const hasActiveApplication =
    input.hasActiveApplication ?? input.progressList.some(({ application }) => isApplicationActive(application));
  await backgroundTask.setEnabled(hasActiveApplication && (await notifier.getPermission()) === 'granted');
}

/** Never rejects: a failed step is reported, and the remaining steps still run. */
export async function syncNotifications(services: SyncServices, input: SyncInput): Promise<void> {
  await Promise.all([
    runExclusively(services, () => reconcileReminders(services, input)),
    runExclusively(services, () => deliverAlerts(services, input)),
    runExclusively(services, () => updateBackgroundTask(services, input)),
  ]);
}

/** Removes the account's reminders and delivered alerts after any sync in progress. Never rejects. */
export async function clearNotifications(services: SyncServices, uid: string): Promise<void> {
  await Promise.all([
    runExclusively(services, () => services.notifier.clearAll()),
    runExclusively(services, () => services.backgroundTask.setEnabled(false)),
    runExclusively(services, () => removeHandledEventIds(services.storage, uid)),
    runExclusively(services, () => removeKnownRecords(services.storage, uid)),
  ]);
}
