import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { getInitials } from '../../formatting/text';
import type { RemoteParticipant } from '../../services/room/types';
import { radius, roomColors } from '../../theme';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const AVATAR_SIZES = { large: 112, small: 64 };

interface ParticipantVideoProps {
  participant: RemoteParticipant;
  isAudioOnly: boolean;
  avatarSize: keyof typeof AVATAR_SIZES;
}

/** Fills its parent with the participant's video, or with their initials while there is none. */
export function ParticipantVideo({ participant, isAudioOnly, avatarSize }: ParticipantVideoProps): ReactElement {
  const { CallVideoView } = useServices();
  const { stream, status, isCameraOn, displayName } = participant;
  if (stream && status === 'connected' && isCameraOn && !isAudioOnly) {
    return <CallVideoView stream={stream} isMirrored={false} isOverlay={false} />;
  }
  const diameter = AVATAR_SIZES[avatarSize];
  return (
    <Stack aria-hidden align="center" justify="center" style={StyleSheet.absoluteFill}>
      <View style={[styles.avatar, { width: diameter, height: diameter }]}>
        <Text variant={avatarSize === 'large' ? 'display' : 'heading'} allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: roomColors.silhouette,
  },
});
