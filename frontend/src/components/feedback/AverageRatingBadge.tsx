import { MAX_RATING } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatAverage } from '../../formatting/feedback';
import { maxFontScales, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** For the screen header. */
export function AverageRatingBadge({ averageRating }: { averageRating: number }): ReactElement {
  const average = formatAverage(averageRating);
  return (
    <Stack
      accessible
      role="img"
      aria-label={`Overall rating ${average} out of ${MAX_RATING}`}
      gap="xxs"
      align="flex-end"
      style={styles.badge}
    >
      <Row gap="xs">
        <Icon name="star" color="headerRule" />
        <Text variant="title" color="onHeader">
          {average}
        </Text>
      </Row>
      <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={maxFontScales.title}>
        Overall rating
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: spacing.sm } });
