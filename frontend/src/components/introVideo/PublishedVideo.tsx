import type { IntroVideo } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOffline } from '../../data/core/useConnection';
import { useIsEditPending } from '../../data/queue/useEditQueue';
import { PublishedVideoActions } from './PublishedVideoActions';
import { VideoHeading } from './VideoHeading';
import { VideoPlayer } from './VideoPlayer';

interface PublishedVideoProps {
  video: IntroVideo;
  isBeingReplaced: boolean;
}

export function PublishedVideo({ video, isBeingReplaced }: PublishedVideoProps): ReactElement {
  const { mediaStore } = useServices();
  const isOffline = useIsOffline();
  const isWaiting = useIsEditPending(video.id);
  return (
    <>
      <VideoHeading
        title={isBeingReplaced ? 'Current video' : 'Intro video'}
        status={isWaiting && isOffline ? 'waiting' : 'ready'}
      />
      <VideoPlayer
        key={video.id}
        videoName="intro video"
        durationSec={video.durationSec}
        errorMessage={isOffline ? 'Connect to play your video' : "Couldn't play your video"}
        getUri={() => mediaStore.getPlaybackUrl(video.mediaPublicId)}
      />
      {!isBeingReplaced && <PublishedVideoActions />}
    </>
  );
}
