import { FakeBackgroundTask } from '@rolelight/dev/src/services/notifications/FakeBackgroundTask';
import { FakeNotifier } from '@rolelight/dev/src/services/notifications/FakeNotifier';
import { createFakeCall, createFakeRoomServices } from '@rolelight/dev/src/services/room/fake/createFakeRoomServices';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { View } from 'react-native';
import type { Calendar } from '../../src/services/calendar/types';
import type { CoreServices } from '../../src/services/core/types';
import type { VideoSurfaceProps } from '../../src/services/introVideo/types';
import { createMemoryVideoServices } from './services/createMemoryVideoServices';
import { createTestDocumentServices } from './services/createTestDocumentServices';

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
  const fakeCall = createFakeCall();
  const addEvent: Calendar['addEvent'] = async () => 'saved';
  return {
    ...coreServices,
    ...createTestDocumentServices(),
    ...createMemoryVideoServices(),
    ...createFakeRoomServices(coreServices, fakeCall),
    fakeCall,
    VideoSurface: (props: VideoSurfaceProps) => createElement(View, { ...props, testID: 'video-surface' }),
    calendar: { addEvent: jest.fn(addEvent) },
    notifier: new FakeNotifier(),
    backgroundTask: new FakeBackgroundTask(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
