import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { VideoRoom, VideoRoomState } from '../../services/room/types';
import { borderWidths, darkTheme, radius, roomColors, spacing, ThemeContext } from '../../theme';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useAnnouncement } from '../ui/useAnnouncement';
import { CallBanner } from './CallBanner';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { ParticipantGrid } from './ParticipantGrid';
import { ParticipantLabel } from './ParticipantLabel';
import { ParticipantVideo } from './ParticipantVideo';
import { SelfVideo } from './SelfVideo';

// Keeps the header legible over a bright video.
const SCRIM_HEIGHT = 120;
const SCRIM_COLORS = [roomColors.stage, `${roomColors.stage}E6`, `${roomColors.stage}00`] as const;

interface CallLayoutProps {
  room: VideoRoom;
  state: VideoRoomState;
  title: string;
  subtitle: string;
  /** Shown while nobody else is in the room. */
  waitingContent: ReactNode;
  onLeave: () => void;
}

export function CallLayout({ room, state, title, subtitle, waitingContent, onLeave }: CallLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { participants, localMedia, connectedAt } = state;
  const soleParticipant = participants.length === 1 ? participants[0] : undefined;
  const participantNames = participants.map(({ displayName }) => displayName).join(', ');
  useAnnouncement(participantNames && `In the room: ${participantNames}`);

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.screen}>
        {soleParticipant && (
          <ParticipantVideo participant={soleParticipant} isAudioOnly={localMedia.isAudioOnly} avatarSize="large" />
        )}
        <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { height: insets.top + SCRIM_HEIGHT }]} />
        <Stack flex={1} style={[styles.stage, { marginTop: insets.top }]}>
          <CallHeader title={title} subtitle={subtitle} connectedAt={connectedAt} />
          <CallBanner room={room} state={state} />
          {participants.length > 1 ? (
            <ParticipantGrid state={state} />
          ) : (
            <Stack flex={1} justify="flex-end">
              {!soleParticipant && waitingContent}
              <Row align="flex-end">
                {soleParticipant && <ParticipantLabel participant={soleParticipant} />}
                <SelfVideo localMedia={localMedia} style={styles.selfVideo} />
              </Row>
            </Stack>
          )}
        </Stack>
        <CallControls room={room} localMedia={localMedia} onLeave={onLeave} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: roomColors.stage },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  stage: { padding: spacing.lg },
  selfVideo: {
    width: '30%',
    aspectRatio: 3 / 4,
    marginLeft: 'auto',
    borderRadius: radius.card,
    borderWidth: borderWidths.strong,
    borderColor: roomColors.selfViewBorder,
  },
});
