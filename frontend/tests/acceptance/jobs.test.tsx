import { closeJob, createCandidate, createJob } from '@rolelight/dev/src/fixtures';
import { getShardId } from '@rolelight/domain';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

// The database is shared, so a skill that only one job requires puts that job at the top of Home.
async function createMatch(jobFields = {}) {
  const skillName = randomUUID();
  const job = await createJob({ title: `Engineer ${skillName}`, primarySkills: [skillName, 'Elm'], ...jobFields });
  const candidate = await createCandidate({ profile: { skills: [skillName], experienceMonthsOverride: 24 } });
  return { skillName, job, candidate, path: `jobs/${job.id}` };
}

const findJobCard = (job) => screen.findByRole('button', { name: new RegExp(`^${job.title},`) });

async function pullToRefresh() {
  await act(() => screen.getByTestId('job-list').props.refreshControl.props.onRefresh());
}

describe('Home', () => {
  it('acceptance check 2: primary skill unlocks matches', async () => {
    const job = await createJob({ title: `Engineer ${randomUUID()}`, primarySkills: ['TypeScript'], minExpMonths: 0 });
    await renderApp({ candidate: await createCandidate() });
    expect(await screen.findByText('Complete your skills to see matches')).toBeVisible();

    await pressButton('Add skills');
    await fillFields({ 'Add a skill': 'TypeScript' });
    await pressButton('Add TypeScript');
    await pressButton('Save skill');
    await waitFor(() => expect(screen.queryByText('Save skill')).not.toBeOnTheScreen());
    await pressButton('Go back');

    expect(within(await findJobCard(job)).getByText('100')).toBeVisible();
    expect(screen.queryByText('Complete your skills to see matches')).not.toBeOnTheScreen();
  });

  it('acceptance check 4: match score formula', async () => {
    const { job, candidate } = await createMatch({ secondarySkills: [], minExpMonths: 12, maxExpMonths: 36 });

    await renderApp({ candidate });

    expect(within(await findJobCard(job)).getByText('70')).toBeVisible();
  });

  it('shows no matches for secondary skills alone', async () => {
    const { skillName } = await createMatch();
    const candidate = await createCandidate({ profile: { skills: [{ name: skillName, kind: 'secondary' }] } });
    await renderApp({ candidate, path: 'jobs' });
    await screen.findByText(/best match first/);

    await pressButton('Go back');

    expect(await screen.findByText('Complete your skills to see matches')).toBeVisible();
  });

  it('lists a newly posted job after pull-to-refresh', async () => {
    const { skillName, job, candidate } = await createMatch();
    await renderApp({ candidate });
    await findJobCard(job);
    const newJob = await createJob({ title: `Lead ${skillName}`, primarySkills: [skillName] });

    await pullToRefresh();

    expect(await findJobCard(newJob)).toBeVisible();
  });

  it('keeps its jobs through an offline refresh and restart', async () => {
    const { job, candidate } = await createMatch();
    const app = await renderApp({ candidate });
    await findJobCard(job);

    await app.goOffline();
    await pullToRefresh();
    await app.restart();

    expect(await findJobCard(job)).toBeVisible();
  });

  it('downloads a corrupt shard again', async () => {
    const { job, candidate } = await createMatch();
    await createJob();
    const app = await renderApp({ candidate });
    await findJobCard(job);

    await app.restart({ prepare: () => app.storage.setItem(`jobIndex/${getShardId(job.id)}`, '{"version":1,') });

    expect(await findJobCard(job)).toBeVisible();
  });
});

describe('Job Detail', () => {
  it('shows markup and blank lines in a description as text', async () => {
    const description = 'Latency < 50 ms\n\n<b>Go</b>';

    await renderApp(await createMatch({ description }));

    expect(await screen.findByText(description, { normalizer: (text) => text })).toBeVisible();
  });

  it('stops taking interest when the job closes', async () => {
    const match = await createMatch();
    await renderApp(match);
    await screen.findByText(match.job.description);

    await closeJob(match.job.id);

    expect(await screen.findByText('This job has closed')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Job closed' })).toBeDisabled();
  });

  it('shows an opened description after an offline restart', async () => {
    const match = await createMatch();
    const app = await renderApp(match);
    await screen.findByText(match.job.description);

    await app.goOffline();
    await app.restart({ path: match.path });

    expect(await screen.findByText(match.job.description)).toBeVisible();
  });

  it('marks an Interested as waiting until it has been sent', async () => {
    const app = await renderApp(await createMatch());
    await screen.findByRole('button', { name: 'Interested', disabled: false });
    await app.goOffline();

    await pressButton('Interested');
    expect(await screen.findByText('Waiting to send')).toBeVisible();
    await app.goOnline();

    expect(await screen.findByText('Your application')).toBeVisible();
  });
});
