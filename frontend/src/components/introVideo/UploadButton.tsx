import type { ReactElement } from 'react';
import { useIntroVideoWorkflow, useIsPickerOpen } from '../../contexts/IntroVideoContext';
import { useIsOffline } from '../../data/core/useConnection';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { Stack } from '../ui/Stack';

export function UploadButton({ label, icon }: { label: string; icon: IconName }): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const isOffline = useIsOffline();
  const isPickerOpen = useIsPickerOpen();
  return (
    <Stack gap="sm">
      {isOffline && <IconText icon="cloud-offline-outline" color="warning" text="Uploading needs a connection." />}
      <Button label={label} icon={icon} disabled={isOffline || isPickerOpen} onPress={workflow.startUpload} />
    </Stack>
  );
}
