import type { Page, Route } from '@playwright/test';
import type { DevOptions } from '../../dev/src/devOptions';
import type { EmulatorProxy, NetworkState } from '../../dev/src/emulators/emulatorProxy';
import { SUITE_PORTS } from '../../dev/src/emulators/suites';
import type { TestUser } from '../../dev/src/fixtures';

const OFFLINE_FLAG_KEY = 'e2e/isOffline';

/** The browser preview on one page, with a network of its own. */
export class PreviewApp {
  /** Uncaught exceptions. Any that remain at the end fail the test. */
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly proxy: EmulatorProxy,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  // Playwright's own offline mode would also block the page's files, which a phone has installed.
  static async attachTo(page: Page, proxy: EmulatorProxy) {
    await page.addInitScript((key) => {
      const isBrowserOnline = () => Reflect.get(Navigator.prototype, 'onLine', navigator);
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.getItem(key) !== 'true' && isBrowserOnline(),
      });
    }, OFFLINE_FLAG_KEY);
    return new PreviewApp(page, proxy);
  }

  /** Starts the app at a deep-link path. The session, the storage and earlier `options` are kept. */
  async open(path = '/', options: Partial<DevOptions> = {}) {
    const { auth, firestore, functions } = this.proxy.ports;
    const allOptions: Partial<DevOptions> = {
      authPort: auth,
      firestorePort: firestore,
      functionsPort: functions,
      employerPort: SUITE_PORTS.test.employer,
      devPanel: 'hidden',
      ...options,
    };
    const query = new URLSearchParams(Object.entries(allOptions).map(([name, value]) => [name, String(value)]));
    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached', timeout: 120_000 });
    await this.page.getByTestId('home-snapshot').waitFor({ state: 'detached' });
  }

  /** Starts the app signed in as `user`, without the sign-in form. */
  signIn(user: Pick<TestUser, 'email'>, path = '/', options: Partial<DevOptions> = {}) {
    return this.open(path, { ...options, signInAs: user.email });
  }

  /** Holds the launch at the Home snapshot by delaying the app's script. Returns the function that continues it. */
  async restartUntilSnapshot() {
    const snapshot = this.page.getByTestId('home-snapshot');
    const scriptRoute = new Promise<Route>((resolve) => void this.page.route(/loadDevApp/, resolve, { times: 1 }));
    await this.page.reload({ waitUntil: 'commit' });
    await snapshot.waitFor();
    return async () => {
      await (await scriptRoute).continue();
      await snapshot.waitFor({ state: 'detached' });
    };
  }

  /** The device reports no connection and Firebase is unreachable. The page can still reload. */
  goOffline() {
    return this.setNetworkState('offline');
  }

  /** The device reports a connection, but no Firebase traffic passes. */
  stallTraffic() {
    return this.setNetworkState('stalled');
  }

  goOnline() {
    return this.setNetworkState('online');
  }

  private async setNetworkState(state: NetworkState) {
    this.proxy.setState(state);
    await this.page.evaluate(
      ({ key, isOffline }) => {
        sessionStorage.setItem(key, String(isOffline));
        window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
      },
      { key: OFFLINE_FLAG_KEY, isOffline: state === 'offline' },
    );
  }
}
