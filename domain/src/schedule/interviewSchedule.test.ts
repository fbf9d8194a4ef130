import { buildProgress, NOW } from '../../tests/progressBuilders';
import { buildInterviewSchedule, getNextScheduleChangeTime } from './interviewSchedule';

const scheduledProgress = buildProgress({
  status: 'interview_scheduled',
  interviews: [{ startAt: Date.parse('2027-03-10T14:00Z'), durationMin: 45 }],
});

describe('buildInterviewSchedule', () => {
  it.each([
    ['2027-03-10T15:15:00.000Z', 1],
    ['2027-03-10T15:15:00.001Z', 0],
  ])('keeps an interview upcoming until its join window closes: at %s there are %d', (isoTime, expectedCount) => {
    expect(buildInterviewSchedule([scheduledProgress], Date.parse(isoTime)).upcomingEntries).toHaveLength(
      expectedCount,
    );
  });

  it('treats an interview as cancelled as soon as its slot is', () => {
    const progress = buildProgress({
      status: 'interview_scheduled',
      slots: [{ id: 'slot', status: 'cancelled' }],
      interviews: [{ slotId: 'slot', status: 'scheduled' }],
    });

    expect(buildInterviewSchedule([progress], NOW).pastEntries).toMatchObject([{ interview: { status: 'cancelled' } }]);
  });

  it('lists no upcoming interview for a rejected application', () => {
    const progress = buildProgress({ status: 'rejected', interviews: [{ status: 'scheduled' }] });

    expect(buildInterviewSchedule([progress], NOW).upcomingEntries).toEqual([]);
  });
});

describe('getNextScheduleChangeTime', () => {
  it('returns the first instant after the join window', () => {
    expect(getNextScheduleChangeTime([scheduledProgress], NOW)).toBe(Date.parse('2027-03-10T15:15:00.001Z'));
  });

  it('returns the expiry of an earlier proposed slot', () => {
    const progress = buildProgress({ status: 'shortlisted', slots: [{ startAt: Date.parse('2027-03-10T13:00Z') }] });

    expect(getNextScheduleChangeTime([scheduledProgress, progress], NOW)).toBe(Date.parse('2027-03-10T13:00:00.001Z'));
  });

  it('returns Infinity when every deadline has passed', () => {
    expect(getNextScheduleChangeTime([scheduledProgress], Date.parse('2027-03-11T00:00Z'))).toBe(Infinity);
  });
});
