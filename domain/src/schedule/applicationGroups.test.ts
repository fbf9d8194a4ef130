import { buildProgress, NOW } from '../../tests/progressBuilders';
import { groupApplications } from './applicationGroups';

it.each([
  ['interested', 'active'],
  ['interviewed', 'active'],
  ['offered', 'offers'],
  ['rejected', 'closed'],
  ['withdrawn', 'closed'],
] as const)('assigns status %s to group %s', (status, expectedGroup) => {
  expect(groupApplications([buildProgress({ status })], NOW)[expectedGroup]).toHaveLength(1);
});

it('lists unanswered applications, then scheduled ones, then the latest updates', () => {
  const progressList = [
    buildProgress({ id: 'older', updatedAt: 3 }),
    buildProgress({ id: 'newer', updatedAt: 4 }),
    buildProgress({ id: 'scheduled', status: 'interview_scheduled', updatedAt: 2 }),
    buildProgress({ id: 'unanswered', status: 'shortlisted', updatedAt: 1, slots: [{}] }),
  ];

  const { active } = groupApplications(progressList, NOW);

  expect(active.map(({ application }) => application.id)).toEqual(['unanswered', 'scheduled', 'newer', 'older']);
});
