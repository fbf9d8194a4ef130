import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIntroVideoWorkflow, useVideoDraftState } from '../../contexts/IntroVideoContext';
import { useIntroVideo } from '../../data/introVideo/useIntroVideo';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionLabel } from '../ui/SectionLabel';
import { CaptureGuide } from './CaptureGuide';
import { CapturePrompt } from './CapturePrompt';
import { DraftPanel } from './DraftPanel';
import { PublishedVideo } from './PublishedVideo';
import { StageError, StageSpinner, VideoStage } from './VideoStage';

interface IntroVideoSectionProps {
  /** For a screen with other sections: the guide on what to say opens in a sheet. */
  isCompact?: boolean;
}

/** The whole intro video flow in one card. It needs an IntroVideoProvider ancestor. */
export function IntroVideoSection({ isCompact = false }: IntroVideoSectionProps): ReactElement {
  const { data: video, isError, refetch } = useIntroVideo();
  const draft = useVideoDraftState((state) => state.draft);
  useFocusEffect(useIntroVideoWorkflow().registerView);

  if (video || draft) {
    return (
      <Card>
        {draft && <DraftPanel draft={draft} isReplacement={Boolean(video)} />}
        {draft && video && <Divider />}
        {video && <PublishedVideo video={video} isBeingReplaced={draft !== null} />}
      </Card>
    );
  }

  return (
    <Card>
      <SectionLabel>Intro video</SectionLabel>
      {video === null && (isCompact ? <CapturePrompt /> : <CaptureGuide />)}
      {video === undefined && (
        <VideoStage>
          {isError ? <StageError message="Couldn't load your video" onRetry={refetch} /> : <StageSpinner />}
        </VideoStage>
      )}
    </Card>
  );
}
