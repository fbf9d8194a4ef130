import { lanNetwork } from 'lan-network';
import { parseArgs } from 'node:util';
import { startEmployerServer } from '../src/employer/server';
import { selectSuite } from '../src/emulators/selectSuite';
import { startEmulators } from '../src/emulators/startEmulators';
import { LOOPBACK_HOST, SUITE_PORTS } from '../src/emulators/suites';
import { createCandidate } from '../src/fixtures';
import { runScript, waitForSuccess } from '../src/processes/childProcesses';
import { startExpo } from '../src/processes/expo';
import { assertPortsFree } from '../src/processes/ports';
import { createDemoCandidate } from '../src/seed';
import { TEST_LOGINS, TEST_PASSWORD } from '../src/testLogins';

const ALL_INTERFACES_HOST = '0.0.0.0';

async function getLanAddress(): Promise<string> {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork({ noProbe: true, noDhcp: true })).address;
  if (address === LOOPBACK_HOST) throw new Error('No LAN address found. Set REACT_NATIVE_PACKAGER_HOSTNAME.');
  return address;
}

function printSummary(previewUrl: string): void {
  const loginLines = Object.values(TEST_LOGINS).map(({ email, description }) => `  ${email.padEnd(18)}${description}`);
  console.log(`
Browser preview: ${previewUrl}
Test logins, with the password ${TEST_PASSWORD}:
${loginLines.join('\n')}
Play the companies from the tab on the app's right edge, or with: npm run employer -- --help
`);
}

runScript(async () => {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
  const ports = SUITE_PORTS.dev;
  const listenHost = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  const publicHost = isLan ? await getLanAddress() : LOOPBACK_HOST;
  if (isLan) {
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME = publicHost;
    process.env.EXPO_PUBLIC_EMULATOR_HOST = publicHost;
  }
  selectSuite('dev');
  await assertPortsFree(ports);

  const emulators = await startEmulators('dev', listenHost);
  await createDemoCandidate(TEST_LOGINS.active.email);
  await createCandidate({ email: TEST_LOGINS.blank.email, profile: null });
  await startEmployerServer(ports.employer, listenHost);
  printSummary(`http://${publicHost}:${ports.preview}`);

  const metro = startExpo(['start', isLan ? '--lan' : '--localhost', '--port', String(ports.preview)]);
  await Promise.race([waitForSuccess(emulators), waitForSuccess(metro)]);
});
