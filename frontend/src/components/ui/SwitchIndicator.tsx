import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, motionDurationsMs, radius, spacing } from '../../theme';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;

/** Decorative: SwitchRow carries the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motionDurationsMs.exit }) }],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: TRACK_WIDTH, padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  onTrack: { backgroundColor: colors.progress },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, backgroundColor: colors.onProgress },
}));
