import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { LocalMediaState } from '../../services/room/types';
import { roomColors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SelfVideoProps {
  localMedia: LocalMediaState;
  style: StyleProp<ViewStyle>;
}

export function SelfVideo({ localMedia, style }: SelfVideoProps): ReactElement {
  const { CallVideoView } = useServices();
  const { stream, isCameraOn, isFrontCamera } = localMedia;
  return (
    <Stack
      accessible
      role="img"
      aria-label={isCameraOn ? 'Your video' : 'Your camera is off'}
      gap="xs"
      align="center"
      justify="center"
      style={[styles.frame, style]}
    >
      {stream && isCameraOn ? (
        <CallVideoView stream={stream} isMirrored={isFrontCamera} isOverlay />
      ) : (
        <>
          <Icon name="videocam-off" size="lg" color="accent" />
          <Text variant="tag" color="accent" align="center">
            Camera off
          </Text>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: roomColors.selfView } });
