import { groupByCategory, listFeedbackEntries, type ApplicationProgress } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { MissingRecordState } from '../../components/applications/MissingRecordState';
import { CategoryScoresCard } from '../../components/feedback/CategoryScoresCard';
import { FeedbackOverviewCard } from '../../components/feedback/FeedbackOverviewCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Text } from '../../components/ui/Text';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useScheduleTime } from '../../data/useScheduleTime';
import { formatDate } from '../../formatting/dates';
import type { StackScreenProps } from '../../navigation/types';

export function FeedbackDetailScreen({ navigation, route }: StackScreenProps<'FeedbackDetail'>): ReactElement {
  const progressQuery = useApplicationProgress();
  const now = useScheduleTime();

  function renderContent(progressList: ApplicationProgress[]): ReactElement {
    const entry = listFeedbackEntries(progressList).find(({ feedback }) => feedback.id === route.params.feedbackId);
    if (!entry) return <MissingRecordState title="Couldn't find this feedback" />;
    const { comments, publishedAt, scores } = entry.feedback;
    return (
      <>
        <FeedbackOverviewCard entry={entry} now={now} />
        <Card gap="sm">
          <SectionLabel>From your interviewer</SectionLabel>
          <Text selectable>{comments.trim() || 'No written comments.'}</Text>
          <Text variant="caption" color="textMuted">{`Published ${formatDate(publishedAt, now)}`}</Text>
        </Card>
        {groupByCategory(scores).map((group) => (
          <CategoryScoresCard key={group.category} group={group} />
        ))}
        <Button
          label="See all feedback"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Feedback' })}
        />
      </>
    );
  }

  return (
    <Screen title="Interview feedback" onBack={navigation.goBack}>
      <QueryStateView queries={[progressQuery]} errorTitle="Couldn't load this feedback">
        {renderContent}
      </QueryStateView>
    </Screen>
  );
}
