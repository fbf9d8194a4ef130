import type { ReactElement } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useApplications } from '../../data/applications';
import { useInterviews } from '../../data/interviews';
import type { StackScreenProps } from '../../navigation/types';
import { InterviewRoom } from './InterviewRoom';

export function InterviewRoomScreen({ navigation, route }: StackScreenProps<'InterviewRoom'>): ReactElement {
  const interviewsQuery = useInterviews();
  const applicationsQuery = useApplications();
  const interview = interviewsQuery.data?.find(({ id }) => id === route.params.interviewId);
  const application = applicationsQuery.data?.find(({ id }) => id === interview?.applicationId);

  if (interview && application) {
    const { companyName, jobTitle } = application;
    return (
      <InterviewRoom
        key={interview.id}
        interview={interview}
        companyName={companyName}
        jobTitle={jobTitle}
        onExit={navigation.goBack}
      />
    );
  }

  return (
    <Screen title="Interview room" onBack={navigation.goBack}>
      <QueryStateView queries={[interviewsQuery, applicationsQuery]} errorTitle="Couldn't load this interview">
        {() => (
          <EmptyState
            illustration="interviews"
            title="Couldn't find this interview"
            message="The link may be out of date, or belong to another account."
            action={{ label: 'See interviews', onPress: () => navigation.popTo('Tabs', { screen: 'Interviews' }) }}
          />
        )}
      </QueryStateView>
    </Screen>
  );
}
