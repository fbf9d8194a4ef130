import { createJobScorer, getJobsById } from '@rolelight/domain';
import type { Catalogue, JobMark } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { JobList } from '../../components/jobs/list/JobList';
import { JobMarkCard } from '../../components/jobs/list/JobMarkCard';
import { useJobCardRenderer } from '../../components/jobs/list/useJobCardRenderer';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useCatalogue } from '../../data/jobs/catalogue';
import { useJobMarks } from '../../data/jobs/jobMarks';
import type { JobMarkKind } from '../../data/jobs/jobMarks';
import { useMatchCandidate } from '../../data/jobs/matches';
import type { StackScreenProps } from '../../navigation/types';

const TAB_OPTIONS: { value: JobMarkKind; label: string }[] = [
  { value: 'saved', label: 'Saved' },
  { value: 'hidden', label: 'Hidden' },
];

const EMPTY_TEXTS: Record<JobMarkKind, { title: string; message: string }> = {
  saved: { title: 'No saved jobs yet', message: 'Tap the bookmark on a job to keep it here. Only you can see it.' },
  hidden: { title: 'No hidden jobs', message: "Hide a job from its details and it won't show in your lists." },
};

export function SavedJobsScreen({ navigation }: StackScreenProps<'SavedJobs'>): ReactElement {
  const [kind, setKind] = useState<JobMarkKind>('saved');
  const marksQuery = useJobMarks();
  const catalogueQuery = useCatalogue();
  const scoreJob = createJobScorer(useMatchCandidate());
  const renderJobCard = useJobCardRenderer();

  function renderMark(mark: JobMark, catalogue: Catalogue): ReactElement {
    const job = getJobsById(catalogue).get(mark.id);
    if (job && mark.kind === 'saved') return renderJobCard({ job, score: scoreJob(job) });
    return <JobMarkCard mark={mark} isJobOpen={job !== undefined} />;
  }

  return (
    <Screen
      title="Saved and hidden jobs"
      onBack={navigation.goBack}
      headerBottom={
        <SegmentedControl variant="header" label="Job lists" options={TAB_OPTIONS} value={kind} onChange={setKind} />
      }
      isScrollable={false}
    >
      <QueryStateView queries={[marksQuery, catalogueQuery]} errorTitle="Couldn't load your jobs">
        {(marks, catalogue) => (
          <JobList
            key={kind}
            items={marks
              .filter((mark) => mark.kind === kind)
              .sort((first, second) => second.updatedAt - first.updatedAt)}
            renderItem={({ item }) => renderMark(item, catalogue)}
            keyExtractor={(mark) => mark.id}
            emptyState={
              <EmptyState
                illustration={kind === 'saved' ? 'saved' : 'jobs'}
                {...EMPTY_TEXTS[kind]}
                action={{ label: 'See matched jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
              />
            }
          />
        )}
      </QueryStateView>
    </Screen>
  );
}
