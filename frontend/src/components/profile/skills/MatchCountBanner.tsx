import type { ReactElement } from 'react';
import { useMatchCount } from '../../../data/jobs/matches';
import { formatCount } from '../../../formatting/text';
import { Banner } from '../../ui/Banner';

export function MatchCountBanner(): ReactElement | null {
  const matchCount = useMatchCount();
  if (matchCount === undefined) return null;
  if (matchCount === 0) return <Banner message="No open job matches yet. More skills raise your scores." isAnnounced />;
  const message = formatCount(matchCount, 'open job already matches you', 'open jobs already match you');
  return <Banner tone="success" icon="sparkles" message={message} isAnnounced />;
}
