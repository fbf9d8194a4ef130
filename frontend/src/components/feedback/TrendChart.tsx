import { MAX_RATING } from '@rolelight/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { spacing, typography, useTheme } from '../../theme';

const CHART_HEIGHT = 160;
export const AXIS_WIDTH = spacing.xl;
const PLOT_PADDING = spacing.md;
const LINE_WIDTH = 3;
const POINT_RADIUS = 5;
const MAX_MARKED_POINT_COUNT = 20;
const GRID_SCORES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function getScoreY(score: number): number {
  return PLOT_PADDING + ((MAX_RATING - score) / (MAX_RATING - 1)) * (CHART_HEIGHT - 2 * PLOT_PADDING);
}

function getPoints(scores: number[], chartWidth: number): { x: number; y: number }[] {
  const plotWidth = chartWidth - AXIS_WIDTH - 2 * PLOT_PADDING;
  return scores.map((score, index) => {
    const widthFraction = scores.length === 1 ? 0.5 : index / (scores.length - 1);
    return { x: AXIS_WIDTH + PLOT_PADDING + widthFraction * plotWidth, y: getScoreY(score) };
  });
}

/** Draws `scores` oldest first, at equal distances. */
export function TrendChart({ scores }: { scores: number[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = getPoints(scores, width);
  const { fontFamily, fontSize } = typography.tag;

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores out of ${MAX_RATING}, oldest first: ${scores.join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {GRID_SCORES.map((score) => (
          <Fragment key={score}>
            <SvgText
              y={getScoreY(score) + fontSize / 3}
              fontFamily={fontFamily}
              fontSize={fontSize}
              fill={colors.textMuted}
            >
              {score}
            </SvgText>
            <Line x1={AXIS_WIDTH} x2={width} y1={getScoreY(score)} y2={getScoreY(score)} stroke={colors.border} />
          </Fragment>
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.progress}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
        {points.length <= MAX_MARKED_POINT_COUNT &&
          points.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={POINT_RADIUS}
              fill={colors.surface}
              stroke={colors.progress}
              strokeWidth={LINE_WIDTH}
            />
          ))}
      </Svg>
    </View>
  );
}
