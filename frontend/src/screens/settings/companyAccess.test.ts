import { buildApplication } from '@rolelight/dev/src/fixtures/builders';
import { listCompaniesWithAccess } from './companyAccess';

it.each(['withdrawn', 'rejected'])('leaves out a company whose application is %s', (status) => {
  expect(listCompaniesWithAccess([buildApplication({ status })], [])).toEqual([]);
});

it('lists a company once for two active applications', () => {
  const applications = [buildApplication({ companyId: 'kestrel' }), buildApplication({ companyId: 'kestrel' })];

  expect(listCompaniesWithAccess(applications, [])).toMatchObject([{ companyId: 'kestrel', applications }]);
});

it('lists a company while the withdrawal is unsent', () => {
  const application = buildApplication({ status: 'withdrawn', companyName: 'Kestrel Pay' });

  const companies = listCompaniesWithAccess([application], [{ subjectId: application.id }]);

  expect(companies).toMatchObject([{ companyName: 'Kestrel Pay' }]);
});
