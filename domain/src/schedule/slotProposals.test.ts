import { buildProgress, NOW } from '../../tests/progressBuilders';
import { DAY_MS } from '../common';
import { listSlotCancellations, listSlotProposals, needsAnswer } from './slotProposals';

describe('listSlotProposals', () => {
  it('flags 14:30 but not 15:00 beside a 60-minute interview at 14:00', () => {
    const scheduledProgress = buildProgress({
      id: 'scheduled',
      status: 'interview_scheduled',
      interviews: [{ startAt: Date.parse('2027-03-16T14:00Z'), durationMin: 60 }],
    });
    const shortlistedProgress = buildProgress({
      status: 'shortlisted',
      slots: [{ startAt: Date.parse('2027-03-16T14:30Z') }, { startAt: Date.parse('2027-03-16T15:00Z') }],
    });

    const [proposal] = listSlotProposals([scheduledProgress, shortlistedProgress], NOW);

    expect(proposal?.options.map(({ overlappingEntry }) => overlappingEntry !== null)).toEqual([true, false]);
  });

  it('ignores an overlap with a cancelled interview', () => {
    const progress = buildProgress({ status: 'shortlisted', slots: [{}], interviews: [{ status: 'cancelled' }] });

    expect(listSlotProposals([progress], NOW)).toMatchObject([{ options: [{ overlappingEntry: null }] }]);
  });

  it('marks a slot as expired once its start has passed', () => {
    const progress = buildProgress({ status: 'shortlisted', slots: [{ startAt: NOW - 1 }, { startAt: NOW }] });

    expect(listSlotProposals([progress], NOW)).toMatchObject([
      { options: [{ isExpired: true }, { isExpired: false }] },
    ]);
  });

  it('omits the slots of a withdrawn application', () => {
    expect(listSlotProposals([buildProgress({ status: 'withdrawn', slots: [{}] })], NOW)).toEqual([]);
  });
});

describe('needsAnswer', () => {
  it.each([
    ['a future proposed slot', true, { startAt: NOW + DAY_MS }],
    ['an expired slot', false, { startAt: NOW - 1 }],
    ['a declined slot', false, { status: 'declined' as const }],
  ])('for %s is %s', (_description, expectedResult, slot) => {
    expect(needsAnswer(buildProgress({ status: 'shortlisted', slots: [slot] }), NOW)).toBe(expectedResult);
  });
});

describe('listSlotCancellations', () => {
  it('reports that a cancelled slot had been accepted', () => {
    const progress = buildProgress({
      status: 'shortlisted',
      slots: [{ id: 'slot', status: 'cancelled' }],
      interviews: [{ slotId: 'slot', status: 'cancelled' }],
    });

    expect(listSlotCancellations(progress)).toMatchObject([{ wasAccepted: true }]);
  });

  it('omits a slot that was cancelled by a rejection', () => {
    expect(listSlotCancellations(buildProgress({ status: 'rejected', slots: [{ status: 'cancelled' }] }))).toEqual([]);
  });

  it('omits a cancellation of an earlier round', () => {
    const progress = buildProgress({
      status: 'shortlisted',
      slots: [{ id: 'slot', status: 'cancelled', startAt: NOW + DAY_MS }],
      interviews: [
        { slotId: 'slot', status: 'cancelled', endedAt: NOW - DAY_MS },
        { status: 'completed', endedAt: NOW },
      ],
    });

    expect(listSlotCancellations(progress)).toEqual([]);
  });
});
