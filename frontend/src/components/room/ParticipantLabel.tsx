import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RemoteParticipant } from '../../services/room/types';
import { maxFontScales, radius, roomColors, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

// The label wraps over the video, so at a larger scale it would cover a grid tile.
const MAX_LABEL_SCALE = maxFontScales.title;

function describeParticipant({ displayName, status, isMicOn, isCameraOn }: RemoteParticipant): string {
  if (status !== 'connected') return `${displayName}, ${status}`;
  return [displayName, !isMicOn && 'muted', !isCameraOn && 'camera off'].filter(Boolean).join(', ');
}

export function ParticipantLabel({ participant }: { participant: RemoteParticipant }): ReactElement {
  const { displayName, status, isMicOn, isCameraOn } = participant;
  const isConnected = status === 'connected';
  return (
    <Stack accessible role="group" aria-label={describeParticipant(participant)} gap="none" style={styles.label}>
      <Row gap="xs" wrap>
        {isConnected && <Icon name={isMicOn ? 'mic' : 'mic-off'} size="xs" color={isMicOn ? 'text' : 'danger'} />}
        {isConnected && !isCameraOn && <Icon name="videocam-off" size="xs" color="danger" />}
        <Text variant="tag" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {displayName}
        </Text>
      </Row>
      {!isConnected && (
        <Text variant="tag" color="warning" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {status === 'reconnecting' ? 'Interrupted' : 'Connecting…'}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: roomColors.panel,
  },
});
