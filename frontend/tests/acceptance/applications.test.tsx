import {
  cancelSlot,
  createApplicant,
  createFeedback,
  createInterview,
  createSlot,
  readRecord,
  setApplicationStatus,
} from '@rolelight/dev/src/fixtures';
import { applicationSchema, DAY_MS, MINUTE_MS, slotSchema } from '@rolelight/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

async function openTwoProposedSlots() {
  const { candidate, application } = await createApplicant('shortlisted');
  const firstSlot = await createSlot(application);
  const secondSlot = await createSlot(application, { startAt: firstSlot.startAt + DAY_MS });
  const app = await renderApp({ candidate, path: 'interviews' });
  await screen.findByRole('button', { name: 'Accept' });
  return { app, firstSlot, secondSlot };
}

async function withdrawApplication() {
  await pressButton('Withdraw application');
  await pressButton('Withdraw');
}

describe('acceptance check 7: only one slot can be accepted', () => {
  it('declines the second slot', async () => {
    const { secondSlot } = await openTwoProposedSlots();

    await pressButton('Accept');
    await screen.findByText('Interview booked');

    expect(await readRecord('slots', secondSlot.id, slotSchema)).toMatchObject({ status: 'declined' });
  });

  it('shows the application as interview scheduled', async () => {
    await openTwoProposedSlots();

    await pressButton('Accept');
    await pressButton('Not now');
    await pressControl('tab', /Applications/);

    expect(await screen.findByText('Interview scheduled')).toBeOnTheScreen();
  });

  it('prompts to add the accepted time to the calendar', async () => {
    const { app, firstSlot } = await openTwoProposedSlots();

    await pressButton('Accept');
    await pressButton('Add to calendar and close');

    await screen.findByText('Added to your calendar');
    expect(app.services.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({ startAt: firstSlot.startAt }),
    );
  });
});

describe('slots', () => {
  it('hides the booking sheet while the calendar form is open', async () => {
    const { app } = await openTwoProposedSlots();
    app.services.calendar.addEvent.mockReturnValue(new Promise(() => {}));

    await pressButton('Accept');
    await pressButton('Add to calendar and close');

    await waitFor(() => expect(screen.queryByText('Interview booked')).not.toBeOnTheScreen());
  });

  it('declines only the selected slot', async () => {
    const { firstSlot, secondSlot } = await openTwoProposedSlots();

    await pressButton('Decline');
    await pressButton('Decline this time');
    await screen.findByText('Time declined');

    const slots = await Promise.all([firstSlot, secondSlot].map(({ id }) => readRecord('slots', id, slotSchema)));
    expect(slots).toMatchObject([{ status: 'declined' }, { status: 'proposed' }]);
  });

  it('says that an answer needs a connection', async () => {
    const { app } = await openTwoProposedSlots();

    await app.goOffline();

    expect(await screen.findByText('You need a connection to accept or decline a time.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it('selects no other slot when the company cancels the selected one', async () => {
    const { firstSlot } = await openTwoProposedSlots();

    await cancelSlot(firstSlot.id);

    await screen.findByText('Rescheduling by company');
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it('mentions the calendar entry when the company cancels an accepted slot', async () => {
    const { candidate, application } = await createApplicant('shortlisted');
    await createInterview(application, { status: 'cancelled' });

    await renderApp({ candidate, path: 'interviews' });

    expect(await screen.findByText(/to your calendar, delete that entry/)).toBeOnTheScreen();
  });
});

describe('acceptance check 8: join window', () => {
  // The device clock is 15 minutes slow, so the countdown reads under 20 minutes only on the server's clock.
  async function openInterviewIn30Minutes() {
    const { candidate, application } = await createApplicant('interview_scheduled');
    const interview = await createInterview(application, { startAt: Date.now() + 30 * MINUTE_MS });
    const app = await renderApp({
      candidate,
      path: `interviews/${interview.id}`,
      prepare: ({ clock }) => clock.advanceTime(-15 * MINUTE_MS),
    });
    return { app, countdownButton: await screen.findByRole('button', { name: /^Join opens in 1\d:\d\d$/ }) };
  }

  it('disables Join and shows the countdown 30 minutes before the start', async () => {
    const { countdownButton } = await openInterviewIn30Minutes();

    expect(countdownButton).toBeDisabled();
  });

  it('enables Join 10 minutes before the start', async () => {
    const { app } = await openInterviewIn30Minutes();

    app.clock.advanceTime(20 * MINUTE_MS);

    expect(await screen.findByRole('button', { name: 'Join interview' })).toBeEnabled();
  });
});

describe('acceptance check 10: feedback after interview', () => {
  const buildCodingScores = (score: number) => [{ criterion: 'Coding', category: 'technical' as const, score }];

  async function findScoreLabels(categoryName: string) {
    const scoreRows = within(await screen.findByLabelText(categoryName)).getAllByRole('img');
    return scoreRows.map(({ props }) => props['aria-label']).sort();
  }

  it('shows the four scores grouped by category', async () => {
    const { candidate, application } = await createApplicant('interviewed');
    await createFeedback(await createInterview(application, { status: 'completed' }));
    await renderApp({ candidate, path: 'interviews' });

    await pressControl('tab', 'Past');
    await pressButton(/Read feedback/);

    expect(await findScoreLabels('Technical')).toEqual(['Problem solving: 4 out of 5', 'System design: 3 out of 5']);
    expect(await findScoreLabels('Soft skills')).toEqual(['Communication: 5 out of 5', 'Teamwork: 4 out of 5']);
  });

  it('updates the averages with published feedback only', async () => {
    const { candidate, application } = await createApplicant('interviewed');
    await createFeedback(await createInterview(application, { status: 'completed' }), { scores: buildCodingScores(2) });
    const secondInterview = await createInterview(application, { status: 'completed' });
    await createFeedback(secondInterview, { scores: buildCodingScores(1), publishedAt: null });
    await renderApp({ candidate, path: 'feedback' });
    await screen.findByLabelText(/^Coding: average 2\.0 /);

    await createFeedback(secondInterview, { scores: buildCodingScores(5) });

    expect(await screen.findByLabelText(/^Coding: average 3\.5 out of 5, 2\sscores/)).toBeOnTheScreen();
  });
});

describe('acceptance check 11: withdraw application', () => {
  async function openInterestedApplication() {
    const { candidate, application } = await createApplicant('interested');
    const app = await renderApp({ candidate, path: 'applications' });
    await pressButton(/Frontend Engineer/);
    await screen.findByRole('button', { name: 'Withdraw application' });
    return { app, application };
  }

  it('changes the status chip to Withdrawn', async () => {
    await openInterestedApplication();

    await withdrawApplication();

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('leaves no Interested button on the job', async () => {
    await openInterestedApplication();
    await withdrawApplication();

    await pressButton('View job');
    await screen.findByText(/Build the checkout/);

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Interested' })).not.toBeOnTheScreen();
  });

  it('marks an offline withdrawal as waiting until it is sent', async () => {
    const { app, application } = await openInterestedApplication();
    await app.goOffline();
    await withdrawApplication();
    await screen.findByText('Waiting to send');

    await app.goOnline();

    await waitFor(() => expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen());
    expect(await readRecord('applications', application.id, applicationSchema)).toMatchObject({ status: 'withdrawn' });
  });
});

it("shows a company's status change without a refresh", async () => {
  const { candidate, application } = await createApplicant('interested');
  await renderApp({ candidate, path: 'applications' });
  await screen.findByText('Interested');

  await setApplicationStatus(application.id, 'shortlisted');

  expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
});
