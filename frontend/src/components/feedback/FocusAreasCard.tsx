import { useNavigation } from '@react-navigation/native';
import type { CriterionSummary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAverage, formatTrend } from '../../formatting/feedback';
import { createThemedStyles, radius } from '../../theme';
import { Card } from '../ui/Card';
import { DividedRows } from '../ui/DividedRows';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

const RANK_BADGE_SIZE = 28;

interface FocusAreasCardProps {
  focusAreas: CriterionSummary[];
  /** Shows the latest interviewer's note, where there is one, instead of the trend. */
  showsNotes?: boolean;
}

function RankBadge({ rank }: { rank: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rankBadge}>
      <Text variant="captionStrong" color="warning" allowFontScaling={false}>
        {rank}
      </Text>
    </View>
  );
}

export function FocusAreasCard({ focusAreas, showsNotes = false }: FocusAreasCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card role="group" aria-label="Focus areas" gap="sm">
      <SectionLabel>Focus areas</SectionLabel>
      <DividedRows>
        {focusAreas.map((area, index) => (
          <ListRow
            key={area.key}
            leading={<RankBadge rank={index + 1} />}
            title={area.criterion}
            subtitle={showsNotes && area.latestNote ? `“${area.latestNote}”` : formatTrend(area)}
            trailing={<Text variant="bodyStrong">{formatAverage(area.averageScore)}</Text>}
            onPress={() =>
              navigation.navigate('CriterionTrend', { category: area.category, criterion: area.criterion })
            }
          />
        ))}
      </DividedRows>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rankBadge: {
    width: RANK_BADGE_SIZE,
    height: RANK_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.warningFill,
  },
}));
