import { watchAdmission } from './watchAdmission';

const deny = (listener) => listener.onAccessDenied();
const deliverNothing = (listener) => listener.onParticipants([]);
const deliverSession = (sessionId) => (listener) => listener.onParticipants([{ id: 'maya', sessionId }]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('watchAdmission', () => {
  it.each([
    ['continues after one denial', [deny, deliverSession('current')], 'participants'],
    [
      'continues after a snapshot from before the admission',
      [deliverNothing, deliverSession('current')],
      'participants',
    ],
    ['reports a closed room after three denials', [deny, deny, deny], 'closed'],
    ['reports a lasting other session', Array(3).fill(deliverSession('other')), 'replaced'],
  ])('%s', (_name, responses, expectedEvent) => {
    const events = [];
    const channel = {
      subscribeToParticipants(listener) {
        const timer = setTimeout(() => responses.shift()(listener));
        return () => clearTimeout(timer);
      },
    };

    watchAdmission(
      channel,
      { uid: 'maya', sessionId: 'current' },
      {
        onParticipants: () => events.push('participants'),
        onAccessEnded: (reason) => events.push(reason),
      },
    );
    jest.runAllTimers();

    expect(events).toEqual([expectedEvent]);
  });
});
