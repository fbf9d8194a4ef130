import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from './types';

export function VideoSurface({ uri, accessibilityLabel, startPositionSec, onError }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(uri);
  // `readyToPlay` repeats after every seek and buffering pause, so the start position is consumed once.
  const pendingPositionSec = useRef<number | undefined>(startPositionSec);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError(pendingPositionSec.current ?? player.currentTime);
    if (status !== 'readyToPlay' || pendingPositionSec.current === undefined) return;
    player.seekBy(pendingPositionSec.current);
    player.play();
    pendingPositionSec.current = undefined;
  });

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
