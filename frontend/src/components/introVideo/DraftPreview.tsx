import type { ReactElement } from 'react';
import { useIntroVideoWorkflow } from '../../contexts/IntroVideoContext';
import type { VideoDraft } from '../../data/introVideo/draft';
import { ButtonRow } from '../ui/ButtonRow';
import { Stack } from '../ui/Stack';
import { CaptureButton } from './CaptureButton';
import { CaptureProblemBanner } from './CaptureProblemBanner';
import { DiscardButton } from './DiscardButton';
import { UploadButton } from './UploadButton';
import { VideoPlayer } from './VideoPlayer';

export function DraftPreview({ draft }: { draft: VideoDraft }): ReactElement {
  const workflow = useIntroVideoWorkflow();
  return (
    <>
      <VideoPlayer
        key={draft.clipId}
        videoName="preview"
        durationSec={draft.durationSec}
        errorMessage="Couldn't play this video"
        getUri={async () => (await workflow.getOriginalFile(draft)).uri}
      />
      <CaptureProblemBanner />
      <Stack gap="sm">
        <UploadButton label="Use this video" icon="cloud-upload-outline" />
        <ButtonRow>
          <CaptureButton source="camera" label="Retake" variant="secondary" size="compact" />
          <CaptureButton source="library" label="Pick another" variant="secondary" size="compact" />
        </ButtonRow>
        <DiscardButton />
      </Stack>
    </>
  );
}
