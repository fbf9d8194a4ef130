import type { Page } from '@playwright/test';
import type { Interview } from '@rolelight/domain';
import { createCompanyUser, type TestUser } from '../../../dev/src/fixtures';
import { pressButton } from '../controls';
import { test as base } from '../test';
import { getRoomPath } from './getRoomPath';
import { installMediaProbe } from './mediaProbe';
import { TurnServer } from './TurnServer';

interface CallFixtures {
  turnServer: TurnServer;
  /** Opens the room screen on the test's page, with the production room logic. */
  openRoom: (user: TestUser, interview: Interview) => Promise<void>;
  /** Opens the interviewer page on a further device and presses Join. */
  joinAsInterviewer: (interview: Interview, displayName?: string) => Promise<Page>;
}

export const test = base.extend<CallFixtures>({
  turnServer: [
    async ({}, provideFixture, testInfo) => {
      const turnServer = new TurnServer(testInfo.outputPath());
      await turnServer.start();
      await provideFixture(turnServer);
      await turnServer.stop();
    },
    { auto: true },
  ],

  openRoom: async ({ app, page }, provideFixture) => {
    await installMediaProbe(page);
    await provideFixture((user, interview) => app.signIn(user, getRoomPath(interview), { videoRoom: 'production' }));
  },

  joinAsInterviewer: async ({ createApp }, provideFixture) => {
    await provideFixture(async ({ companyId }, displayName = 'Priya Raman') => {
      const app = await createApp();
      await installMediaProbe(app.page);
      await app.signIn(await createCompanyUser(companyId, displayName), '/', { page: 'interviewer' });
      await pressButton(app.page, 'Join now');
      return app.page;
    });
  },
});
