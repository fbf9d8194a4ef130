import { useNavigation } from '@react-navigation/native';
import { countActiveFilters } from '@rolelight/domain';
import type { ScoredJob } from '@rolelight/domain';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Stack';
import { JobList } from '../list/JobList';
import { useJobCardRenderer } from '../list/useJobCardRenderer';
import { ExploreLinks } from './ExploreLinks';
import { JobFilterBar } from './JobFilterBar';
import type { JobSearch } from './useJobSearch';

/** The links follow the third card: near the top of any list, and without displacing the best matches. */
const EXPLORE_LINKS_INDEX = 2;

interface JobSearchResultsProps {
  search: JobSearch;
  /** Adds the links to All jobs and Skills to learn next. */
  hasExploreLinks?: boolean;
}

export const JobSearchResults = memo(function JobSearchResults(props: JobSearchResultsProps): ReactElement {
  const { search, hasExploreLinks } = props;
  const { results, searchText, filters } = search;
  const renderJobCard = useJobCardRenderer();
  const linksIndex = hasExploreLinks ? Math.min(EXPLORE_LINKS_INDEX, results.length - 1) : null;
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ScoredJob>) => (
      <Stack>
        {renderJobCard(item)}
        {index === linksIndex && <ExploreLinks searchText={searchText} />}
      </Stack>
    ),
    [renderJobCard, linksIndex, searchText],
  );
  return (
    <>
      <JobFilterBar search={search} />
      <JobList
        items={results}
        renderItem={renderItem}
        keyExtractor={({ job }) => job.id}
        scrollResetKey={JSON.stringify([searchText, filters])}
        hasTopPadding={false}
        emptyState={<NoResults {...props} />}
      />
    </>
  );
});

function NoResults({ search, hasExploreLinks }: JobSearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const { searchText, filters, clearSearchAndFilters } = search;
  const criteria = [searchText !== '' && `“${searchText}”`, countActiveFilters(filters) > 0 && 'your filters'];
  return (
    <EmptyState
      illustration="search"
      title="No jobs found"
      message={`${hasExploreLinks ? 'None of your matches fits' : 'No open job fits'} ${criteria.filter(Boolean).join(' and ')}.`}
      action={{ label: 'Reset search', onPress: clearSearchAndFilters }}
      secondaryAction={
        hasExploreLinks
          ? { label: 'Search all jobs', onPress: () => navigation.navigate('AllJobs', { searchText }) }
          : undefined
      }
    />
  );
}
