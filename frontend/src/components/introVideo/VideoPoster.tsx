import { SECOND_MS } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../formatting/dates';
import { lightTheme, radius, roomColors, sizes, spacing, ThemeContext } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface VideoPosterProps {
  label: string;
  durationSec: number;
  onPress: () => void;
}

const PLAY_BUTTON_SIZE = sizes.control + spacing.xs;

export function VideoPoster({ label, durationSec, onPress }: VideoPosterProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={`${durationSec} seconds`} onPress={onPress} style={styles.poster}>
      <ThemeContext value={lightTheme}>
        <View style={styles.playButton}>
          <Icon name="play" size="lg" color="accent" />
        </View>
      </ThemeContext>
      <View style={styles.duration}>
        <Text variant="tag">{formatDuration(durationSec * SECOND_MS)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingLeft: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: roomColors.controlActive,
  },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: roomColors.panel,
  },
});
