import { createDemoCandidate } from '../dev/src/seed';
import { getVisibleText } from './support/controls';
import { expect, test } from './support/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 768, height: 1024 },
];

/** Returns the name and position of each control above the tab bar. */
function listControlBounds(page) {
  return page.evaluate(() => {
    const tabBarTop = document.querySelector('[role="tablist"]').getBoundingClientRect().top;
    return [...document.querySelectorAll('button, input, [role="checkbox"]')]
      .map((control) => {
        const { x, y, width } = control.getBoundingClientRect();
        return { name: control.ariaLabel, x: Math.round(x), y: Math.round(y), width: Math.round(width) };
      })
      .filter(({ y }) => y < tabBarTop);
  });
}

for (const viewport of VIEWPORTS) {
  test(`Home replaces its snapshot without moving a control at ${viewport.width} pt`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.signIn(await createDemoCandidate());
    await expect(getVisibleText(page, 'Your application')).toBeVisible();
    const continueLaunch = await app.restartUntilSnapshot();
    const snapshotBounds = await listControlBounds(page);

    await continueLaunch();

    expect(await listControlBounds(page)).toEqual(snapshotBounds);
  });
}
