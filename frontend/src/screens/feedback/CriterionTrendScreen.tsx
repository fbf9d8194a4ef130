import { criterionSchema, getCriterionKey, type FeedbackSummary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { MissingRecordState } from '../../components/applications/MissingRecordState';
import { CriterionSampleCard } from '../../components/feedback/CriterionSampleCard';
import { TrendCard } from '../../components/feedback/TrendCard';
import { CardList } from '../../components/lists/CardList';
import { ListHeading } from '../../components/lists/ListHeading';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { Stack } from '../../components/ui/Stack';
import { useFeedbackSummary } from '../../data/applicationProgress';
import { useScheduleTime } from '../../data/useScheduleTime';
import type { StackScreenProps } from '../../navigation/types';

export function CriterionTrendScreen({ navigation, route }: StackScreenProps<'CriterionTrend'>): ReactElement {
  const summaryQuery = useFeedbackSummary();
  const now = useScheduleTime();
  // A link can omit the parameters.
  const params = criterionSchema.safeParse(route.params).data;

  function renderContent(summary: FeedbackSummary | null): ReactElement {
    const criterion = summary?.criteria.find(({ key }) => params && key === getCriterionKey(params));
    if (!summary || !criterion) {
      return (
        <ScreenContent>
          <MissingRecordState title="Couldn't find these scores" />
        </ScreenContent>
      );
    }
    return (
      <CardList
        ListHeaderComponent={
          <Stack>
            <TrendCard summary={criterion} isFocusArea={summary.focusAreas.includes(criterion)} now={now} />
            <ListHeading title="What interviewers said" />
          </Stack>
        }
        data={[...criterion.samples].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CriterionSampleCard sample={item} now={now} />}
      />
    );
  }

  return (
    <Screen title="Scores over time" onBack={navigation.goBack} isScrollable={false}>
      <QueryStateView queries={[summaryQuery]} errorTitle="Couldn't load your feedback">
        {renderContent}
      </QueryStateView>
    </Screen>
  );
}
