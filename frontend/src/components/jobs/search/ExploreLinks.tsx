import { MIN_MATCH_SCORE } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { createThemedStyles, spacing } from '../../../theme';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const MAX_PRECEDING_CARD_COUNT = 3;

/** Returns the index of the card that the links follow: near the top, but without displacing the best matches. */
export function getExploreLinksIndex(cardCount: number): number {
  return Math.min(cardCount, MAX_PRECEDING_CARD_COUNT) - 1;
}

interface ExploreLinksProps {
  onOpenAllJobs: () => void;
  onOpenSkillInsights: () => void;
}

export function ExploreLinks({ onOpenAllJobs, onOpenSkillInsights }: ExploreLinksProps): ReactElement {
  return (
    <Row gap="md" align="stretch">
      <LinkTile
        icon="albums-outline"
        title="All jobs"
        subtitle={`Also those that score below ${MIN_MATCH_SCORE}`}
        onPress={onOpenAllJobs}
      />
      <LinkTile
        icon="trending-up"
        title="Skills to learn"
        subtitle="See what lifts your scores most"
        onPress={onOpenSkillInsights}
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
