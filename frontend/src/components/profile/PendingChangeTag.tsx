import type { ReactElement } from 'react';
import { useIsProfileChangePending } from '../../data/profile';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';

interface PendingChangeTagProps {
  /** Profile field names or entry ids. */
  keys: string[];
  /** Shows the tag for a change outside the profile document. */
  isPending?: boolean;
}

export function PendingChangeTag({ keys, isPending = false }: PendingChangeTagProps): ReactElement | null {
  if (!useIsProfileChangePending(keys) && !isPending) return null;
  return (
    <Row>
      <Tag tone="warning" icon="cloud-upload-outline" label="Waiting" aria-label="Waiting to send" />
    </Row>
  );
}
