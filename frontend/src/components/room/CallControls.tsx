import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocalMediaState, VideoRoom } from '../../services/room/types';
import { radius, roomColors, spacing } from '../../theme';
import { Row } from '../ui/Row';
import { CallButton } from './CallButton';
import { MediaButtons } from './MediaButtons';

interface CallControlsProps {
  room: VideoRoom;
  localMedia: LocalMediaState;
  onLeave: () => void;
}

export function CallControls({ room, localMedia, onLeave }: CallControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row gap="none" style={[styles.panel, { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) }]}>
      <MediaButtons room={room} localMedia={localMedia} />
      <CallButton label="Leave" icon="call" variant="leave" onPress={onLeave} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: roomColors.panel,
  },
});
