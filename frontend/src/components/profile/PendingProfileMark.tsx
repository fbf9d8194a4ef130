import type { ReactElement } from 'react';
import { useIsProfileChangePending } from '../../data/profile';
import { PendingEditMark } from '../sync/PendingEditMark';

interface PendingProfileMarkProps {
  /** Profile field names or entry ids. */
  keys: string[];
  /** Shows the mark for a change outside the profile document. */
  isPending?: boolean;
}

export function PendingProfileMark({ keys, isPending = false }: PendingProfileMarkProps): ReactElement | null {
  return useIsProfileChangePending(keys) || isPending ? <PendingEditMark /> : null;
}
