import { test as base, expect, type Page } from '@playwright/test';
import { startEmulatorProxy, type EmulatorProxy } from '../../dev/src/emulators/emulatorProxy';
import { PreviewApp } from './PreviewApp';

interface Fixtures {
  /** Attaches to `page`, or by default opens a further device with its own storage and network. */
  createApp: (page?: Page) => Promise<PreviewApp>;
  /** The app on the test's `page`. */
  app: PreviewApp;
}

export const test = base.extend<Fixtures>({
  createApp: async ({ browser }, provideFixture) => {
    const apps: PreviewApp[] = [];
    const resources: (Page | EmulatorProxy)[] = [];

    await provideFixture(async (existingPage) => {
      const page = existingPage ?? (await browser.newPage());
      const proxy = await startEmulatorProxy();
      if (!existingPage) resources.push(page);
      resources.push(proxy);
      const app = await PreviewApp.attachTo(page, proxy);
      apps.push(app);
      return app;
    });

    const pageErrors = apps.flatMap((app) => app.pageErrors);
    for (const resource of resources) await resource.close();
    expect(
      pageErrors.map((error) => error.stack ?? error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  app: async ({ page, createApp }, provideFixture) => {
    await provideFixture(await createApp(page));
  },
});

export { expect };
