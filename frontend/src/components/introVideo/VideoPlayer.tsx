import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPickerOpen } from '../../contexts/IntroVideoContext';
import { useServices } from '../../contexts/ServicesContext';
import { usePlayback } from './usePlayback';
import { VideoPoster } from './VideoPoster';
import { StageError, StageSpinner, VideoStage } from './VideoStage';

interface VideoPlayerProps {
  /** Completes the accessible name "Play …". */
  videoName: string;
  durationSec: number;
  errorMessage: string;
  getUri: () => Promise<string>;
}

/** Loads nothing until it is pressed. */
export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const isFocused = useIsFocused();
  const isPickerOpen = useIsPickerOpen();
  // Hidden screens stay mounted, and their player would keep the iOS audio session from an interview or a
  // recording. A change of key unmounts the player and shows the poster again.
  const visibility = isFocused && !isPickerOpen ? 'visible' : 'hidden';
  return (
    <VideoStage>
      <PlayerContent key={visibility} {...props} />
    </VideoStage>
  );
}

function PlayerContent({ videoName, durationSec, errorMessage, getUri }: VideoPlayerProps): ReactElement {
  const { VideoSurface } = useServices();
  const { state, startPlayback, handlePlayerError } = usePlayback(getUri);
  switch (state.status) {
    case 'idle':
      return <VideoPoster label={`Play ${videoName}`} durationSec={durationSec} onPress={startPlayback} />;
    case 'loading':
      return <StageSpinner />;
    case 'failed':
      return <StageError message={errorMessage} onRetry={startPlayback} />;
    case 'playing':
      return (
        <View style={styles.surface}>
          <VideoSurface
            key={state.requestedAt}
            uri={state.uri}
            startPositionSec={state.startPositionSec}
            accessibilityLabel={videoName}
            onError={handlePlayerError}
          />
        </View>
      );
  }
}

// A square shows portrait and landscape clips at the same size.
const styles = StyleSheet.create({ surface: { aspectRatio: 1 } });
