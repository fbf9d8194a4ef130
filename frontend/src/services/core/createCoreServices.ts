import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { version } from '../../../package.json';
import type { Configuration } from './configuration';
import { createNetworkMonitor } from './createNetworkMonitor';
import type { CoreServices } from './types';

type DeploymentServices = Pick<CoreServices, 'firebase' | 'crashReporter'> & Pick<Configuration, 'operatorUrls'>;

/** Adds the device's adapters to the parts that depend on the deployment. */
export function createCoreServices({ firebase, crashReporter, operatorUrls }: DeploymentServices): CoreServices {
  return {
    firebase,
    crashReporter,
    appInfo: { version, ...operatorUrls },
    storage: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    getCurrentTime: () => Date.now(),
    generateId: randomUUID,
    openSystemSettings: openSettings,
  };
}
