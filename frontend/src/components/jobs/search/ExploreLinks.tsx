import { useNavigation } from '@react-navigation/native';
import { MIN_MATCH_SCORE } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { createThemedStyles, spacing } from '../../../theme';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function ExploreLinks({ searchText }: { searchText: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch">
      <LinkTile
        icon="albums-outline"
        title="All jobs"
        subtitle={`Also those that score below ${MIN_MATCH_SCORE}`}
        onPress={() => navigation.navigate('AllJobs', { searchText })}
      />
      <LinkTile
        icon="trending-up"
        title="Skills to learn"
        subtitle="See what lifts your scores most"
        onPress={() => navigation.navigate('SkillInsights')}
      />
    </Row>
  );
}

interface LinkTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function LinkTile({ icon, title, subtitle, onPress }: LinkTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="xs" aria-label={title} accessibilityHint={subtitle} onPress={onPress} style={styles.tile}>
      <Row>
        <Icon name={icon} color="accent" />
        <Text variant="bodyStrong" color="accent">
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="accent">
        {subtitle}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flex: 1, padding: spacing.md, backgroundColor: colors.accentFill },
}));
