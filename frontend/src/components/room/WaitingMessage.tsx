import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { VideoRoomState } from '../../services/room/types';
import { radius, roomColors, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const BADGE_SIZE = 72;

function getWaitingText({ connection, haveBothSidesJoined }: VideoRoomState): { title: string; message: string } {
  if (connection.status === 'connecting') return { title: 'Joining the room…', message: 'This takes a few seconds.' };
  if (haveBothSidesJoined) {
    return {
      title: 'The interviewer has left',
      message: 'Wait for them to return, or tap Leave to finish the interview.',
    };
  }
  return { title: 'Waiting for the interviewer', message: "You're in the room. The call starts as soon as they join." };
}

export function WaitingMessage({ state }: { state: VideoRoomState }): ReactElement {
  const { title, message } = getWaitingText(state);
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <View aria-hidden style={styles.badge}>
        {state.connection.status === 'connecting' ? (
          <ActivityIndicator color={roomColors.text} />
        ) : (
          <Icon name="people" size="xl" color="accent" />
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: roomColors.silhouette,
  },
});
