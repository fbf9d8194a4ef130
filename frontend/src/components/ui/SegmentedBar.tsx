import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme, type ColorRole } from '../../theme';
import { Row } from './Row';

type SegmentedBarVariant = 'stages' | 'rating' | 'header';

const APPEARANCE_BY_VARIANT: Record<SegmentedBarVariant, { height: number; fill: ColorRole; track: ColorRole }> = {
  stages: { height: 4, fill: 'progress', track: 'neutralFill' },
  rating: { height: 8, fill: 'progress', track: 'accentFill' },
  header: { height: 6, fill: 'onHeader', track: 'headerTrack' },
};

interface SegmentedBarProps {
  segmentCount: number;
  filledCount: number;
  variant?: SegmentedBarVariant;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: text beside it states the same value. */
export function SegmentedBar({
  segmentCount,
  filledCount,
  variant = 'stages',
  style,
}: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  const { height, fill, track } = APPEARANCE_BY_VARIANT[variant];
  return (
    <Row aria-hidden gap="xs" style={style}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { height, backgroundColor: colors[index < filledCount ? fill : track] }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, borderRadius: radius.pill } });
