import AsyncStorage from '@react-native-async-storage/async-storage';
import { Launcher } from '@rolelight/frontend/src/Launcher';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { fontSources } from './fontSources';
import './preview.css';

// Release builds embed the fonts. Expo Go and the browser load them at run time.
const fontLoading = loadAsync(fontSources);

let appLoading: Promise<ReactNode> | undefined;

// A browser compiles a whole script before it runs any of it, so the app is a script of its own.
function loadAppOnce(): Promise<ReactNode> {
  appLoading ??= import('./loadDevApp').then(({ loadDevApp }) => loadDevApp());
  return appLoading;
}

// Loading defines the background task, which a phone runs without rendering anything.
if (Platform.OS !== 'web') void loadAppOnce();

// Not Suspense, which holds its content back for up to 300 ms after it has shown a fallback.
function DevApp(): ReactNode {
  const [app, setApp] = useState<ReactNode>(null);
  useEffect(() => void loadAppOnce().then(setApp), []);
  return app;
}

export function DevRoot(): ReactNode {
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);
  useEffect(() => void fontLoading.then(() => setAreFontsLoaded(true)), []);

  if (!areFontsLoaded) return null;
  return (
    <Launcher storage={AsyncStorage}>
      <DevApp />
    </Launcher>
  );
}
