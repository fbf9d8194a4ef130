import type { ReactElement } from 'react';
import { useFeedbackSummary } from '../../data/applicationProgress';
import { useJob } from '../../data/jobs/jobDetails';
import { FocusAreasCard } from '../feedback/FocusAreasCard';
import { JobSkillsCard } from '../jobs/JobSkillsCard';
import { ListHeading } from '../lists/ListHeading';
import { Banner } from '../ui/Banner';
import { Skeleton } from '../ui/Skeleton';

function RequiredSkills({ jobId }: { jobId: string }): ReactElement {
  const { data: job, isError, refetch } = useJob(jobId);
  if (job) return <JobSkillsCard job={job} />;
  if (job === null) return <Banner tone="neutral" message="The company has removed this job's description." />;
  if (!isError) return <Skeleton cardCount={1} />;
  return (
    <Banner tone="warning" message="Couldn't load this job's skills." action={{ label: 'Retry', onPress: refetch }} />
  );
}

export function InterviewPreparation({ jobId }: { jobId: string }): ReactElement {
  const focusAreas = useFeedbackSummary().data?.focusAreas ?? [];
  return (
    <>
      <ListHeading
        title="How to prepare"
        description="Bring an example for each skill you have, and a plan for any you're missing."
      />
      <RequiredSkills jobId={jobId} />
      {focusAreas.length > 0 && <FocusAreasCard focusAreas={focusAreas} showsNotes />}
    </>
  );
}
