import type { ExpoConfig } from 'expo/config';
// Expo compiles only this file, so importing another TypeScript file needs a require hook.
import 'tsx/cjs';
import appConfig from '../frontend/app.config';

const config: ExpoConfig = {
  ...appConfig,
  name: 'Rolelight Dev',
  platforms: ['ios', 'android', 'web'],
  // It comes first because the production configuration replaces a plugin of this name that has not run yet.
  plugins: ['expo-dev-client', ...(appConfig.plugins ?? [])],
  web: { output: 'single', favicon: appConfig.icon },
};

export default config;
