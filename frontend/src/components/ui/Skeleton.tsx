import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createThemedStyles, opacities, radius, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

const PULSE_DURATION_MS = 900;

/** Placeholder cards for content that is loading. They stay still when the reduced-motion setting is on. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" aria-busy style={[styles.cards, pulseStyle]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.monogram]} />
            <Stack flex={1} gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.caption]} />
            </Stack>
          </Row>
          <View style={[styles.block, styles.caption]} />
          <Row>
            <View style={[styles.block, styles.tag]} />
            <View style={[styles.block, styles.tag]} />
            <View style={[styles.block, styles.tag]} />
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: spacing.md },
  block: { borderRadius: radius.tag, backgroundColor: colors.neutralFill },
  monogram: { width: sizes.monogram, height: sizes.monogram, borderRadius: radius.monogram },
  title: { width: '75%', height: spacing.lg },
  caption: { width: '50%', height: spacing.md },
  tag: { width: '26%', height: spacing.xxl },
}));
