import { useState } from 'react';
import type { ReactElement } from 'react';
import { JobActions } from '../../components/jobs/detail/JobActions';
import { JobDescriptionCard } from '../../components/jobs/detail/JobDescriptionCard';
import { JobOverviewCard } from '../../components/jobs/detail/JobOverviewCard';
import { MatchBreakdownCard } from '../../components/jobs/detail/MatchBreakdownCard';
import { JobSkillsCard } from '../../components/jobs/JobSkillsCard';
import { getMarkTarget, useToggleJobMark } from '../../components/jobs/useToggleJobMark';
import { SkillSheet } from '../../components/profile/SkillSheet';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useJob } from '../../data/jobs/jobDetails';
import type { JobDetails } from '../../data/jobs/jobDetails';
import { useJobMarkKinds } from '../../data/jobs/jobMarks';
import type { StackScreenProps } from '../../navigation/types';

export function JobDetailScreen({ navigation, route }: StackScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const markKind = useJobMarkKinds().get(jobId);
  const toggleJobMark = useToggleJobMark();
  const [newSkillName, setNewSkillName] = useState<string>();
  const isHidden = markKind === 'hidden';

  function toggleHidden(): void {
    if (jobQuery.data) void toggleJobMark(getMarkTarget(jobQuery.data), 'hidden', markKind);
    if (!isHidden) navigation.goBack();
  }

  function renderJob(job: JobDetails | null): ReactElement {
    if (!job) {
      return (
        <EmptyState
          illustration="search"
          title="This job is no longer listed"
          message="The company has removed it."
          action={{ label: 'See matched jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
        />
      );
    }
    return (
      <>
        {job.status === 'closed' && (
          <Banner
            tone="warning"
            title="This job has closed"
            message="The company is no longer taking applications."
            isAnnounced
          />
        )}
        {isHidden && <Banner tone="neutral" icon="eye-off-outline" message="You hid this job from your lists." />}
        <JobOverviewCard job={job} />
        <MatchBreakdownCard job={job} />
        <JobSkillsCard job={job} onAddSkill={setNewSkillName} />
        <JobDescriptionCard description={job.description} isError={jobQuery.isError} onRetry={jobQuery.refetch} />
      </>
    );
  }

  return (
    <Screen
      title="Job details"
      onBack={navigation.goBack}
      headerRight={
        jobQuery.data && (
          <IconButton
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            label={isHidden ? 'Unhide job' : 'Hide job'}
            color="onHeader"
            onPress={toggleHidden}
          />
        )
      }
      footer={jobQuery.data && <JobActions job={jobQuery.data} />}
    >
      <QueryStateView queries={[jobQuery]} errorTitle="Couldn't load this job">
        {renderJob}
      </QueryStateView>
      <SkillSheet
        initialName={newSkillName}
        isVisible={newSkillName !== undefined}
        onClose={() => setNewSkillName(undefined)}
      />
    </Screen>
  );
}
