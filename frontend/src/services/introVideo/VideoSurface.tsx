import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from './types';

export function VideoSurface({ uri, accessibilityLabel, startPositionSec, onError }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(uri);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let hasStarted = false;

    // `readyToPlay` repeats after every seek and every pause for buffering.
    function handleStatus(status: VideoPlayerStatus): void {
      if (status === 'error') reportError(hasStarted ? player.currentTime : startPositionSec);
      if (status !== 'readyToPlay' || hasStarted) return;
      hasStarted = true;
      player.seekBy(startPositionSec);
      player.play();
    }

    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    // A local file can finish loading before this effect runs.
    handleStatus(player.status);
    return () => subscription.remove();
  }, [player, startPositionSec]);

  return (
    <VideoView
      player={player}
      accessibilityLabel={accessibilityLabel}
      contentFit="contain"
      // Android's default SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
