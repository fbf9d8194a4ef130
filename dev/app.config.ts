import type { ExpoConfig } from 'expo/config';
// Expo compiles only this file, so importing another TypeScript file needs a require hook.
import 'tsx/cjs';
import appConfig from '../frontend/app.config';

const config: ExpoConfig = {
  ...appConfig,
  name: 'Rolelight Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: appConfig.icon },
};

export default config;
