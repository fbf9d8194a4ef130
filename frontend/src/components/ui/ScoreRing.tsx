import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

const STROKE_WIDTH = 4.5;

interface ScoreRingProps {
  /** From 0 to 100. */
  value: number;
  /** The accessible name, such as "Match score 73 out of 100". */
  label: string;
  tone?: Tone;
  suffix?: string;
  size?: number;
}

export function ScoreRing({
  value,
  label,
  tone = 'accent',
  suffix = '',
  size = sizes.ring,
}: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.neutralFill} />
        {value > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeDasharray={[(circumference * value) / 100, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant={suffix ? 'captionStrong' : 'button'} color={tone} allowFontScaling={false}>
        {`${value}${suffix}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
