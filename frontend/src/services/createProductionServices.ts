import Constants from 'expo-constants';
import { createCalendarServices } from './calendar/createCalendarServices';
import { parseConfiguration } from './core/configuration';
import { createAuthPersistence } from './core/createAuthPersistence';
import { createCoreServices } from './core/createCoreServices';
import { createFirebaseClients } from './core/createFirebaseClients';
import { startCrashReporter } from './core/startCrashReporter';
import { createDocumentServices } from './documents/createDocumentServices';
import { createIntroVideoServices } from './introVideo/createIntroVideoServices';
import { createNotificationServices } from './notifications/createNotificationServices';
import { createRoomServices } from './room/createRoomServices';
import type { Services } from './types';

/** Call once per JavaScript runtime: it initialises Sentry and Firebase. Throws when a setting is invalid. */
export function createProductionServices(): Services {
  const { sentryDsn, firebaseOptions, operatorUrls } = parseConfiguration(Constants.expoConfig?.extra?.settings);
  const coreServices = createCoreServices({
    crashReporter: startCrashReporter(sentryDsn),
    firebase: createFirebaseClients(firebaseOptions, createAuthPersistence()),
    operatorUrls,
  });
  return {
    ...coreServices,
    ...createCalendarServices(),
    ...createDocumentServices(coreServices),
    ...createIntroVideoServices(coreServices),
    ...createNotificationServices(),
    ...createRoomServices(coreServices),
  };
}
