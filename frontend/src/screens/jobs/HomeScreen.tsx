import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { MIN_MATCH_SCORE } from '@rolelight/domain';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { JobSearchField } from '../../components/jobs/search/JobSearchField';
import { JobSearchResults } from '../../components/jobs/search/JobSearchResults';
import { formatResultCount, useJobSearch } from '../../components/jobs/search/useJobSearch';
import { HomeSnapshotWriter } from '../../components/launch/HomeSnapshotWriter';
import { RefreshableContent } from '../../components/lists/RefreshableContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useCatalogue, useRefreshStaleCatalogue } from '../../data/jobs/catalogue';
import { useIsNewJob, useRecordVisit } from '../../data/jobs/lastVisit';
import { useHasPrimarySkill, useMatchedJobs } from '../../data/jobs/matches';
import { useSnapshotCatalogue } from '../../data/launch/useSnapshotCatalogue';
import type { TabScreenProps } from '../../navigation/types';
import { buildHomeHeader } from './buildHomeHeader';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const catalogueQuery = useCatalogue();
  const storedSnapshot = useSnapshotCatalogue();
  const snapshot = catalogueQuery.isPending ? storedSnapshot : undefined;
  const hasPrimarySkill = useHasPrimarySkill();
  const matchedJobs = useMatchedJobs(catalogueQuery.data ?? snapshot?.catalogue);
  const { search, inputProps } = useJobSearch(matchedJobs);
  const isNewJob = useIsNewJob();
  useRecordVisit();
  useFocusEffect(useRefreshStaleCatalogue());

  const newJobCount = useMemo(() => search.results.filter(({ job }) => isNewJob(job)).length, [search, isNewJob]);
  const counts = formatResultCount(search, 'match', 'matches') + (newJobCount > 0 ? ` · ${newJobCount} new` : '');
  const hasMatches = matchedJobs.length > 0;
  // The snapshot's few jobs cannot show that a list is empty.
  const awaitedQueries = snapshot && search.results.length > 0 ? [] : [catalogueQuery];
  const headerProps = buildHomeHeader({
    subtitle: hasMatches ? (snapshot?.subtitle ?? counts) : undefined,
    searchField: hasMatches && <JobSearchField {...inputProps} />,
    onOpenSavedJobs: () => navigation.navigate('SavedJobs'),
  });

  return (
    <Screen {...headerProps} isScrollable={false}>
      {catalogueQuery.data && <HomeSnapshotWriter search={search} />}
      {hasPrimarySkill ? (
        <QueryStateView queries={awaitedQueries} errorTitle="Couldn't load jobs">
          {() =>
            hasMatches ? (
              <JobSearchResults search={search} hasExploreLinks />
            ) : (
              <NoMatches message={`No open job scores ${MIN_MATCH_SCORE} or more for you yet.`} />
            )
          }
        </QueryStateView>
      ) : (
        <NoMatches message="One primary skill is enough to start." />
      )}
    </Screen>
  );
}

function NoMatches({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <RefreshableContent>
      <EmptyState
        illustration="jobs"
        title="Complete your skills to see matches"
        message={message}
        action={{
          label: 'Add skills',
          onPress: () => navigation.navigate('EditProfileSection', { section: 'skills' }),
        }}
        secondaryAction={{ label: 'Browse all jobs', onPress: () => navigation.navigate('AllJobs') }}
      />
    </RefreshableContent>
  );
}
