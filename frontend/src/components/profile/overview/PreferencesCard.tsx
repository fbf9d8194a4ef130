import type { ProfileFields, Salary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useIsEditPending } from '../../../data/queue/useEditQueue';
import { useSalary } from '../../../data/salary';
import { formatNoticePeriod, formatWorkModes } from '../../../formatting/profile';
import { formatSalaryAmount } from '../../../formatting/salary';
import { PendingProfileMark } from '../PendingProfileMark';
import { DetailRow } from './DetailRow';
import { SectionCard } from './SectionCard';

function formatSalaryField(salary: Salary | null | undefined, name: 'currentSalary' | 'expectedSalary'): string {
  if (salary === undefined) return 'Not loaded';
  if (salary === null || salary[name] === null) return 'Not set';
  return `${formatSalaryAmount(salary[name], salary.salaryCurrency)} per year`;
}

export function PreferencesCard({ profile }: { profile: ProfileFields }): ReactElement {
  const { data: salary } = useSalary();
  const isSalaryPending = useIsEditPending('salary');
  return (
    <SectionCard section="preferences">
      <DetailRow label="Current salary" value={formatSalaryField(salary, 'currentSalary')} />
      <DetailRow label="Expected salary" value={formatSalaryField(salary, 'expectedSalary')} />
      <DetailRow label="Notice period" value={formatNoticePeriod(profile.noticePeriodDays)} />
      <DetailRow label="Work mode" value={formatWorkModes(profile.preferredWorkModes)} />
      <PendingProfileMark keys={['noticePeriodDays', 'preferredWorkModes']} isPending={isSalaryPending} />
    </SectionCard>
  );
}
