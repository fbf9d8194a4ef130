import type { CategoryGroup, CriterionScore } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { CATEGORY_NAMES } from '../../formatting/feedback';
import { Card } from '../ui/Card';
import { DividedRows } from '../ui/DividedRows';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ScoreRow } from './ScoreRow';

export function CategoryScoresCard({ group }: { group: CategoryGroup<CriterionScore> }): ReactElement {
  const categoryName = CATEGORY_NAMES[group.category];
  const scores = [...group.items].sort((first, second) => second.score - first.score);
  return (
    <Card role="group" aria-label={categoryName}>
      <SectionLabel>{categoryName}</SectionLabel>
      <DividedRows>
        {scores.map(({ id, criterion, score, note }) => (
          <Stack key={id} gap="xxs">
            <ScoreRow title={criterion.trim()} score={score} />
            {note ? (
              <Text variant="caption" color="textMuted" selectable>
                {note}
              </Text>
            ) : null}
          </Stack>
        ))}
      </DividedRows>
    </Card>
  );
}
