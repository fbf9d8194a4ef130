import type { JobSummary, WorkMode } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { WORK_MODE_LABELS } from '../../formatting/jobs';
import type { IconName } from '../ui/Icon';
import { IconText } from '../ui/IconText';

const WORK_MODE_ICONS: Record<WorkMode, IconName> = {
  onsite: 'business-outline',
  hybrid: 'swap-horizontal-outline',
  remote: 'home-outline',
};

interface JobLocationProps {
  job: Pick<JobSummary, 'city' | 'workMode'>;
  numberOfLines?: number;
}

/** The city and the work mode, as items of the surrounding Row. */
export function JobLocation({ job, numberOfLines }: JobLocationProps): ReactElement {
  const workModeLabel = WORK_MODE_LABELS[job.workMode];
  const city = job.city.trim();
  return (
    <>
      {city !== '' && city !== workModeLabel && (
        <IconText icon="location-outline" text={city} numberOfLines={numberOfLines} />
      )}
      <IconText icon={WORK_MODE_ICONS[job.workMode]} text={workModeLabel} />
    </>
  );
}
