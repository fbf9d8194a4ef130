import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'
>;

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface CrashReporter {
  /** Never throws and never waits for the network. */
  reportError(error: unknown): void;
}

export interface AppInfo {
  version: string;
  privacyPolicyUrl: string;
  accountDeletionUrl: string;
}

export interface CoreServices {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  appInfo: AppInfo;
  /** Returns the device time in epoch milliseconds. */
  getCurrentTime(): number;
  generateId(): string;
  openSystemSettings(): Promise<void>;
}
