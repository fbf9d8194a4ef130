import { useNavigation } from '@react-navigation/native';
import { MAX_RATING, type CriterionSummary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatAverage, formatSampleCount } from '../../formatting/feedback';
import { spacing, useIsTextLarge, useTheme } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BAR_HEIGHT = 8;

export function CriterionBar({
  summary,
  isFocusArea,
}: {
  summary: CriterionSummary;
  isFocusArea: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { category, criterion, averageScore } = summary;
  const average = formatAverage(averageScore);
  const sampleCount = formatSampleCount(summary);
  return (
    <Touchable
      aria-label={`${criterion}: average ${average} out of ${MAX_RATING}, ${sampleCount}${isFocusArea ? ', focus area' : ''}`}
      onPress={() => navigation.navigate('CriterionTrend', { category, criterion })}
      style={styles.target}
    >
      <Stack gap="xs">
        <Row gap="xs" wrap={isTextLarge}>
          <Text variant="bodyMedium">
            {criterion}
            <Text variant="caption" color="textMuted">{` · ${sampleCount}`}</Text>
          </Text>
          <Row gap="xs" style={styles.average}>
            <Text variant="bodyStrong">{average}</Text>
            <Icon name="chevron-forward" size="sm" color="textMuted" />
          </Row>
        </Row>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.accentFill} />
          <Rect
            width={`${(100 * averageScore) / MAX_RATING}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={isFocusArea ? colors.action : colors.progress}
          />
        </Svg>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  average: { marginLeft: 'auto' },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
});
