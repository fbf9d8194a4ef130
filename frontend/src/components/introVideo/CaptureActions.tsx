import type { ReactElement } from 'react';
import { useIsOffline } from '../../data/core/useConnection';
import { IconText } from '../ui/IconText';
import { Stack } from '../ui/Stack';
import { CaptureButton } from './CaptureButton';

export function CaptureActions(): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Stack gap="sm">
      <CaptureButton source="camera" label="Record video" icon="videocam" />
      <CaptureButton source="library" label="Choose from library" icon="images-outline" variant="secondary" />
      {isOffline && <IconText icon="cloud-offline-outline" text="You can record now. Uploading needs a connection." />}
    </Stack>
  );
}
