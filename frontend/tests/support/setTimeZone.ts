import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Only the original changes the zone that Date and Intl use.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(originalTimeZone));
