import { splitIntoChunks } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoRoomState } from '../../services/room/types';
import { borderWidths, darkColors, radius, roomColors, spacing } from '../../theme';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { ParticipantLabel } from './ParticipantLabel';
import { ParticipantVideo } from './ParticipantVideo';
import { SelfVideo } from './SelfVideo';

/** Two rows for two or three other participants. The self-view is the last tile. */
export function ParticipantGrid({ state }: { state: VideoRoomState }): ReactElement {
  const { participants, localMedia } = state;
  const rows = splitIntoChunks(participants, Math.ceil(participants.length / 2));
  return (
    <Stack flex={1} gap="sm">
      {rows.map((rowParticipants, rowIndex) => (
        <Row key={rowIndex} flex={1} align="stretch">
          {rowParticipants.map((participant) => (
            <Stack key={participant.id} justify="flex-end" style={[styles.tile, styles.remoteTile]}>
              <ParticipantVideo participant={participant} isAudioOnly={localMedia.isAudioOnly} avatarSize="small" />
              <Row style={styles.labelRow}>
                <ParticipantLabel participant={participant} />
              </Row>
            </Stack>
          ))}
          {rowIndex === rows.length - 1 && <SelfVideo localMedia={localMedia} style={[styles.tile, styles.selfTile]} />}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.card, borderWidth: borderWidths.strong },
  remoteTile: { borderColor: roomColors.silhouette, backgroundColor: darkColors.surface },
  selfTile: { borderColor: roomColors.selfViewBorder },
  labelRow: { padding: spacing.xs },
});
