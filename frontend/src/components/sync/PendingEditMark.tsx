import type { ReactElement } from 'react';
import { IconText } from '../ui/IconText';

export function PendingEditMark(): ReactElement {
  return <IconText icon="cloud-upload-outline" text="Waiting to send" color="warning" />;
}
