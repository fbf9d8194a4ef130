import { haveBothRolesConnected, isOfferer } from './signallingRecords';

describe('isOfferer', () => {
  it('selects the later arrival', () => {
    const earlier = { id: 'b', admittedAt: 1 };
    const later = { id: 'a', admittedAt: 2 };

    expect([isOfferer(earlier, later), isOfferer(later, earlier)]).toEqual([false, true]);
  });

  it('selects the greater id of two simultaneous arrivals', () => {
    const first = { id: 'a', admittedAt: 1 };
    const second = { id: 'b', admittedAt: 1 };

    expect([isOfferer(first, second), isOfferer(second, first)]).toEqual([false, true]);
  });
});

describe('haveBothRolesConnected', () => {
  const interviewer = { role: 'interviewer', hasConnected: true } as const;

  it('is true for a connected candidate and interviewer', () => {
    expect(haveBothRolesConnected([{ role: 'candidate', hasConnected: true }, interviewer])).toBe(true);
  });

  it('is false when only the interviewers connected to each other', () => {
    expect(haveBothRolesConnected([{ role: 'candidate', hasConnected: false }, interviewer, interviewer])).toBe(false);
  });
});
