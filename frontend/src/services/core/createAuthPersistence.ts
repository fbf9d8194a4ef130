import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// Only the React Native build exports this function, and the package's types describe the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createAuthPersistence(storage: ReactNativeAsyncStorage = AsyncStorage): Persistence {
  return getReactNativePersistence(storage);
}
