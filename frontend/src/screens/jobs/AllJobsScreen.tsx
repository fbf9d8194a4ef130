import type { ReactElement } from 'react';
import { JobSearchField } from '../../components/jobs/search/JobSearchField';
import { JobSearchResults } from '../../components/jobs/search/JobSearchResults';
import { formatResultCount, useJobSearch } from '../../components/jobs/search/useJobSearch';
import { RefreshableContent } from '../../components/lists/RefreshableContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { useCatalogue } from '../../data/jobs/catalogue';
import { useRankedJobs } from '../../data/jobs/matches';
import type { StackScreenProps } from '../../navigation/types';

export function AllJobsScreen({ navigation, route }: StackScreenProps<'AllJobs'>): ReactElement {
  const catalogueQuery = useCatalogue();
  const rankedJobs = useRankedJobs(catalogueQuery.data);
  const { search, inputProps } = useJobSearch(rankedJobs, route.params?.searchText);
  const hasJobs = rankedJobs.length > 0;
  return (
    <Screen
      title="All jobs"
      subtitle={hasJobs ? `${formatResultCount(search, 'open job')} · best match first` : undefined}
      onBack={navigation.goBack}
      headerBottom={hasJobs && <JobSearchField {...inputProps} />}
      isScrollable={false}
    >
      <QueryStateView queries={[catalogueQuery]} errorTitle="Couldn't load jobs">
        {() =>
          hasJobs ? (
            <JobSearchResults search={search} />
          ) : (
            <RefreshableContent>
              <EmptyState
                illustration="jobs"
                title="No open jobs right now"
                message="Jobs appear here as soon as companies post them."
                action={{ label: 'Check again', onPress: catalogueQuery.refetch, isLoading: catalogueQuery.isFetching }}
              />
            </RefreshableContent>
          )
        }
      </QueryStateView>
    </Screen>
  );
}
