import { BASICS_FIELD_NAMES, BASICS_LABELS, formatPhoneNumber } from '@rolelight/domain';
import type { Basics } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { PendingProfileMark } from '../PendingProfileMark';
import { DetailRow } from './DetailRow';
import { SectionCard } from './SectionCard';

export function BasicsCard({ basics }: { basics: Basics }): ReactElement {
  return (
    <SectionCard section="basics">
      <DetailRow label={BASICS_LABELS.fullName} value={basics.fullName} />
      <DetailRow label={BASICS_LABELS.headline} value={basics.headline || 'Not set'} />
      <DetailRow label={BASICS_LABELS.email} value={basics.email} />
      <DetailRow label={BASICS_LABELS.phone} value={formatPhoneNumber(basics.phone)} />
      <DetailRow label={BASICS_LABELS.city} value={basics.city} />
      <PendingProfileMark keys={BASICS_FIELD_NAMES} />
    </SectionCard>
  );
}
