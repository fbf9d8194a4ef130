import type { SlotCancellation } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../formatting/dates';
import { Banner } from '../ui/Banner';

interface ReschedulingNoticeProps {
  cancellations: SlotCancellation[];
  now: number;
}

export function ReschedulingNotice({ cancellations, now }: ReschedulingNoticeProps): ReactElement {
  const sentences = cancellations.map(({ slot }) => `${formatDateTime(slot.startAt, now)} was cancelled.`);
  if (cancellations.some(({ wasAccepted }) => wasAccepted)) {
    sentences.push('If you added the interview to your calendar, delete that entry.');
  }
  return (
    <Banner tone="warning" icon="calendar-outline" title="Rescheduling by company" message={sentences.join(' ')} />
  );
}
