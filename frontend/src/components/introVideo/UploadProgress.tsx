import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIntroVideoWorkflow, useVideoDraftState } from '../../contexts/IntroVideoContext';
import { roomColors, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { VideoStage } from './VideoStage';

const TITLE_BY_STATUS = { processing: 'Compressing your video', uploading: 'Uploading your video' };

export function UploadProgress({ status }: { status: keyof typeof TITLE_BY_STATUS }): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const progressPercent = useVideoDraftState((state) => state.progressPercent);
  const title = TITLE_BY_STATUS[status];
  useAnnouncement(title);
  return (
    <>
      <VideoStage>
        <Stack gap="lg" style={styles.progress}>
          <Stack gap="xxs">
            <Text variant="display" align="center" style={styles.percentage}>
              {progressPercent}%
            </Text>
            <Text variant="bodyMedium" color="textMuted" align="center">
              {title}
            </Text>
          </Stack>
          <ProgressBar label={title} fraction={progressPercent / 100} />
        </Stack>
      </VideoStage>
      <Text variant="caption" color="textMuted" align="center">
        You can leave this screen, but keep the app open.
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

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: roomColors.panel },
  percentage: { fontVariant: ['tabular-nums'] },
});
