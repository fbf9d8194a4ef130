import { randomUUID } from 'node:crypto';
import type { CoreServices } from '../../src/services/core/types';
import { createTestCalendarServices } from './services/createTestCalendarServices';
import { createTestDocumentServices } from './services/createTestDocumentServices';
import { createTestIntroVideoServices } from './services/createTestIntroVideoServices';
import { createTestNotificationServices } from './services/createTestNotificationServices';
import { createTestRoomServices } from './services/createTestRoomServices';

type DeviceServices = Omit<CoreServices, 'appInfo' | 'generateId' | 'openSystemSettings'>;

export function createTestServices(deviceServices: DeviceServices) {
  const coreServices = {
    ...deviceServices,
    appInfo: {
      version: '1.0.0',
      privacyPolicyUrl: 'https://example.com/privacy',
      accountDeletionUrl: 'https://example.com/delete-account',
    },
    generateId: () => randomUUID(),
    openSystemSettings: jest.fn(async () => {}),
  };
  return {
    ...coreServices,
    ...createTestCalendarServices(),
    ...createTestDocumentServices(coreServices),
    ...createTestIntroVideoServices(coreServices),
    ...createTestNotificationServices(),
    ...createTestRoomServices(coreServices),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
