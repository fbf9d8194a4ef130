import type { ApplicationStatus } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Tag } from '../ui/Tag';

const TAGS_BY_STATUS: Record<ApplicationStatus, { label: string; tone: Tone }> = {
  interested: { label: 'Interested', tone: 'neutral' },
  shortlisted: { label: 'Shortlisted', tone: 'warning' },
  interview_scheduled: { label: 'Interview scheduled', tone: 'info' },
  interviewed: { label: 'Interviewed', tone: 'accent' },
  offered: { label: 'Offered', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function ApplicationStatusTag({ status }: { status: ApplicationStatus }): ReactElement {
  return <Tag {...TAGS_BY_STATUS[status]} />;
}
