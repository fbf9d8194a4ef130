import type { ReactElement } from 'react';
import { useIntroVideoWorkflow, useVideoDraftState } from '../../contexts/IntroVideoContext';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { RowText } from '../ui/RowText';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const TEXT_BY_STATUS = {
  processing: { title: 'Compressing your video', subtitle: 'Step 1 of 2' },
  uploading: { title: 'Uploading your video', subtitle: 'Step 2 of 2' },
};

export function UploadProgress({ status }: { status: keyof typeof TEXT_BY_STATUS }): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const progressPercent = useVideoDraftState((state) => state.progressPercent);
  const { title, subtitle } = TEXT_BY_STATUS[status];
  useAnnouncement(title);
  return (
    <>
      <Row>
        <RowText title={title} subtitle={subtitle} />
        <Text variant="heading" color="accent">
          {progressPercent}%
        </Text>
      </Row>
      <ProgressBar label={title} fraction={progressPercent / 100} />
      <Text variant="caption" color="textMuted">
        You can leave this screen. Keep Rolelight open until it finishes.
      </Text>
      <Button
        label="Cancel"
        aria-label="Cancel upload"
        variant="secondary"
        size="compact"
        onPress={workflow.cancelUpload}
      />
    </>
  );
}
