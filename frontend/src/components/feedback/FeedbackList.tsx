import { useNavigation } from '@react-navigation/native';
import type { FeedbackSummary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { CardList } from '../lists/CardList';
import { ListHeading } from '../lists/ListHeading';
import { Stack } from '../ui/Stack';
import { CriterionBarChart } from './CriterionBarChart';
import { FeedbackOverviewCard } from './FeedbackOverviewCard';
import { FocusAreasCard } from './FocusAreasCard';

export function FeedbackList({ summary, now }: { summary: FeedbackSummary; now: number }): ReactElement {
  const navigation = useNavigation();
  const hasCriteria = summary.criteria.length > 0;
  return (
    <CardList
      ListHeaderComponent={
        <Stack>
          {hasCriteria && <FocusAreasCard focusAreas={summary.focusAreas} />}
          {hasCriteria && <CriterionBarChart summary={summary} />}
          <ListHeading title="All feedback" />
        </Stack>
      }
      data={summary.entries}
      keyExtractor={({ feedback }) => feedback.id}
      renderItem={({ item }) => (
        <FeedbackOverviewCard
          entry={item}
          now={now}
          onPress={() => navigation.navigate('FeedbackDetail', { feedbackId: item.feedback.id })}
        />
      )}
    />
  );
}
