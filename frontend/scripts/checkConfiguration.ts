import { parseConfiguration } from '../src/services/core/configuration';

// EAS Build runs this, so that a missing setting fails the build instead of the app's first launch.
parseConfiguration(process.env);
