import { createApplicant, createCandidate, createInterview, createJob } from '@rolelight/dev/src/fixtures';
import { MINUTE_MS } from '@rolelight/domain';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from './support/renderApp';

// Every list is a FlashList. The wrapper counts renders and changes no behaviour.
jest.mock('@shopify/flash-list', () => {
  const { FlashList: ActualFlashList } = jest.requireActual('@shopify/flash-list');
  return { FlashList: jest.fn((props) => <ActualFlashList {...props} />) };
});

/** Resolves to the list renders between two ticks, each of which changes the Join button's label. */
async function countRendersOfOneTick() {
  const label = screen.getByText(/^Join opens in/).props.children;
  jest.mocked(FlashList).mockClear();
  await waitFor(() => expect(screen.queryByText(label)).toBeNull());
  return jest.mocked(FlashList).mock.calls.length;
}

it('re-renders no list on a search keystroke', async () => {
  const skillName = randomUUID();
  await createJob({ primarySkills: [skillName] });
  await renderApp({ candidate: await createCandidate({ profile: { skills: [skillName] } }) });
  await screen.findByText(skillName);
  expect(FlashList).toHaveBeenCalled();
  jest.mocked(FlashList).mockClear();

  fireEvent.changeText(screen.getByLabelText('Search jobs'), 'f');

  expect(screen.getByLabelText('Search jobs')).toHaveDisplayValue('f');
  expect(FlashList).toHaveBeenCalledTimes(0);
});

it('re-renders no list on a countdown tick', async () => {
  const { candidate, application } = await createApplicant('interview_scheduled');
  await createInterview(application, { startAt: Date.now() + 30 * MINUTE_MS });
  await renderApp({ candidate, path: 'interviews' });
  await screen.findByText(/^Join opens in/);

  // The first ticks can coincide with the server's first responses, which do re-render the list.
  await waitFor(async () => expect(await countRendersOfOneTick()).toBe(0));
});
