import { randomUUID } from 'node:crypto';
import { createCandidate, createJob } from '../dev/src/fixtures';
import { expect, test } from './support/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 768, height: 1024 },
];

// The database is shared, so a skill that only these jobs require puts them at the top of Home.
async function createCandidateWithMatches(matchCount) {
  const skillName = randomUUID().slice(0, 8);
  for (let index = 0; index < matchCount; index += 1) {
    await createJob({ title: `Engineer ${index}`, primarySkills: [skillName] });
  }
  return createCandidate({ profile: { skills: [skillName], experienceMonthsOverride: 24 } });
}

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
    const candidate = await createCandidateWithMatches(8);
    await app.signIn(candidate);
    await page.waitForFunction((key) => localStorage.getItem(key) !== null, `account/${candidate.uid}/homeSnapshot`);
    const continueLaunch = await app.restartUntilSnapshot();
    const snapshotBounds = await listControlBounds(page);

    await continueLaunch();

    expect(await listControlBounds(page)).toEqual(snapshotBounds);
  });
}
