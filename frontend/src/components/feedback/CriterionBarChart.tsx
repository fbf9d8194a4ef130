import { groupByCategory, MAX_RATING, type FeedbackSummary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { CATEGORY_NAMES } from '../../formatting/feedback';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { CriterionBar } from './CriterionBar';

export function CriterionBarChart({ summary: { criteria, focusAreas } }: { summary: FeedbackSummary }): ReactElement {
  return (
    <Card>
      {groupByCategory(criteria).map(({ category, items }, index) => (
        <Stack key={category} gap="xs">
          <SectionLabel detail={index === 0 ? `Average out of ${MAX_RATING}` : undefined}>
            {CATEGORY_NAMES[category]}
          </SectionLabel>
          {items.map((item) => (
            <CriterionBar key={item.key} summary={item} isFocusArea={focusAreas.includes(item)} />
          ))}
        </Stack>
      ))}
    </Card>
  );
}
