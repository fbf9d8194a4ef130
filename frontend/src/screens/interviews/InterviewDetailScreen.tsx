import { isInterviewUpcoming, listInterviewEntries, type ApplicationProgress } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { MissingRecordState } from '../../components/applications/MissingRecordState';
import { InterviewOutcomeCard } from '../../components/interviews/InterviewOutcomeCard';
import { InterviewOverviewCard } from '../../components/interviews/InterviewOverviewCard';
import { InterviewPreparation } from '../../components/interviews/InterviewPreparation';
import { Button } from '../../components/ui/Button';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useRefresh } from '../../data/core/useConnection';
import { useScheduleTime } from '../../data/useScheduleTime';
import type { StackScreenProps } from '../../navigation/types';

export function InterviewDetailScreen({ navigation, route }: StackScreenProps<'InterviewDetail'>): ReactElement {
  const progressQuery = useApplicationProgress();
  const refreshProps = useRefresh();
  const now = useScheduleTime(progressQuery.data);

  function renderContent(progressList: ApplicationProgress[]): ReactElement {
    const entry = listInterviewEntries(progressList).find(({ interview }) => interview.id === route.params.interviewId);
    if (!entry) return <MissingRecordState title="Couldn't find this interview" />;
    const { interview, application } = entry;
    return (
      <>
        <InterviewOverviewCard entry={entry} now={now} />
        {isInterviewUpcoming(interview, now) ? (
          <InterviewPreparation jobId={application.jobId} />
        ) : (
          <InterviewOutcomeCard entry={entry} />
        )}
        <Button
          label="View application"
          variant="secondary"
          onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
        />
      </>
    );
  }

  return (
    <Screen title="Interview details" onBack={navigation.goBack} {...refreshProps}>
      <QueryStateView queries={[progressQuery]} errorTitle="Couldn't load this interview">
        {renderContent}
      </QueryStateView>
    </Screen>
  );
}
