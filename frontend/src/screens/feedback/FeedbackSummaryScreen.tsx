import type { ReactElement } from 'react';
import { AverageRatingBadge } from '../../components/feedback/AverageRatingBadge';
import { FeedbackList } from '../../components/feedback/FeedbackList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useFeedbackSummary } from '../../data/applicationProgress';
import { useScheduleTime } from '../../data/useScheduleTime';
import { formatCount } from '../../formatting/text';
import type { TabScreenProps } from '../../navigation/types';

export function FeedbackSummaryScreen({ navigation }: TabScreenProps<'Feedback'>): ReactElement {
  const summaryQuery = useFeedbackSummary();
  const summary = summaryQuery.data;
  const now = useScheduleTime();

  const emptyState = (
    <ScreenContent>
      <EmptyState
        illustration="feedback"
        title="Feedback appears after your first interview"
        message="You'll see your scores for technical and soft skills, and what to work on next."
        action={{ label: 'See interviews', onPress: () => navigation.navigate('Interviews', { tab: 'upcoming' }) }}
      />
    </ScreenContent>
  );

  return (
    <Screen
      title="Feedback"
      subtitle={summary ? `Across ${formatCount(summary.interviewCount, 'interview')}` : undefined}
      headerRight={summary && <AverageRatingBadge averageRating={summary.averageRating} />}
      isScrollable={false}
    >
      <QueryStateView queries={[summaryQuery]} errorTitle="Couldn't load your feedback">
        {() => (summary ? <FeedbackList summary={summary} now={now} /> : emptyState)}
      </QueryStateView>
    </Screen>
  );
}
