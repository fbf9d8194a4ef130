import { connectToEmulators } from '@rolelight/dev/src/emulators/connectToEmulators';
import { LOOPBACK_HOST } from '@rolelight/dev/src/emulators/suites';
import { getAdminFirestore, type TestUser } from '@rolelight/dev/src/fixtures';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, terminate } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { runBackgroundCheck } from '../../src/data/notifications/backgroundSync';
import { Launcher } from '../../src/Launcher';
import { createAuthPersistence } from '../../src/services/core/createAuthPersistence';
import { restartFirestoreNetwork } from '../../src/services/core/restartFirestoreNetwork';
import { setCorruptStreamListener } from './corruptStreams';
import { createTestServices, type TestServices } from './createTestServices';
import { createMemoryStorage } from './memoryStorage';
import { createTestClock } from './testClock';
import { startTestNetwork } from './testNetwork';

interface LaunchOptions {
  /** Signs this user in before the first render. */
  candidate?: TestUser;
  /** The deep-link path that opens the app, such as `jobs/123`. */
  path?: string;
  /** Runs before the first render, to configure a fake, the clock or the storage. */
  prepare?: (app: TestApp) => unknown;
}

/** The app on one device. Storage, clock and network outlive a restart; `services` are created per launch. */
export class TestApp {
  readonly storage = createMemoryStorage();
  readonly clock = createTestClock();
  services: TestServices;
  // Auth stores its session under the Firebase app's name.
  private readonly appName = randomUUID();

  constructor(private readonly network: Awaited<ReturnType<typeof startTestNetwork>>) {
    this.services = this.createServices();
  }

  async launch({ candidate, path, prepare }: LaunchOptions) {
    const { auth, firestore } = this.services.firebase;
    if (!this.network.isConnected()) await disableNetwork(firestore);
    if (candidate) await signInWithEmailAndPassword(auth, candidate.email, candidate.password);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(path === undefined ? null : `rolelight://${path}`);
    this.services.backgroundTask.define(() => runBackgroundCheck(this.services));
    await prepare?.(this);
    render(
      <Launcher storage={this.storage}>
        <App services={this.services} />
      </Launcher>,
    );
  }

  /** Kills the app, losing everything in memory, and opens it again. */
  async restart(options: LaunchOptions = {}) {
    await this.kill();
    this.services = this.createServices();
    await this.launch(options);
  }

  async goOffline() {
    // Otherwise gRPC retries meanwhile, and its backoff delays the reconnection.
    await disableNetwork(this.services.firebase.firestore);
    await act(async () => this.network.setConnected(false));
  }

  /** The device still reports a connection, but no traffic passes until `goOnline`. */
  stallNetwork() {
    this.network.stall();
  }

  async goOnline() {
    await act(async () => this.network.setConnected(true));
    await restartFirestoreNetwork(this.services.firebase.firestore);
  }

  async close() {
    await this.kill();
    this.network.close();
  }

  private createServices() {
    const { appName, clock, network, storage } = this;
    const persistence = createAuthPersistence(storage);
    return createTestServices({
      firebase: connectToEmulators({ host: LOOPBACK_HOST, ports: network.ports, persistence, appName }),
      storage,
      networkMonitor: network.monitor,
      crashReporter: { reportError: jest.fn() },
      getCurrentTime: clock.getCurrentTime,
    });
  }

  private async kill() {
    const { firestore } = this.services.firebase;
    await cleanupAsync();
    await terminate(firestore);
    await deleteApp(firestore.app);
  }
}

const openApps: TestApp[] = [];

/** Renders the whole app against the emulators. Query it through the testing library's `screen`. */
export async function renderApp(options: LaunchOptions = {}) {
  const app = new TestApp(await startTestNetwork());
  openApps.push(app);
  await app.launch(options);
  return app;
}

setCorruptStreamListener(() => {
  for (const app of openApps) void restartFirestoreNetwork(app.services.firebase.firestore);
});

afterEach(() => Promise.all(openApps.splice(0).map((app) => app.close())));
afterAll(() => getAdminFirestore().terminate());
