import type { ReactElement } from 'react';
import { useVideoDraftState } from '../../contexts/IntroVideoContext';
import { useIntroVideo } from '../../data/introVideo/useIntroVideo';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionLabel } from '../ui/SectionLabel';
import { CaptureGuide } from './CaptureGuide';
import { DraftPanel } from './DraftPanel';
import { PublishedVideo } from './PublishedVideo';
import { StageError, StageSpinner, VideoStage } from './VideoStage';

/** The whole intro video flow in one card. It needs an IntroVideoProvider ancestor. */
export function IntroVideoSection(): ReactElement {
  const { data: video, isError, refetch } = useIntroVideo();
  const draft = useVideoDraftState((state) => state.draft);

  if (video || draft) {
    return (
      <Card>
        {video && <PublishedVideo video={video} isBeingReplaced={draft !== null} />}
        {video && draft && <Divider />}
        {draft && <DraftPanel draft={draft} isReplacement={Boolean(video)} />}
      </Card>
    );
  }

  return (
    <Card>
      <SectionLabel>Intro video</SectionLabel>
      {video === null ? (
        <CaptureGuide />
      ) : (
        <VideoStage>
          {isError ? <StageError message="Couldn't load your video" onRetry={refetch} /> : <StageSpinner />}
        </VideoStage>
      )}
    </Card>
  );
}
