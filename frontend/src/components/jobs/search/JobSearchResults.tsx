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
import { ExploreLinks, getExploreLinksIndex } from './ExploreLinks';
import { JobFilterBar } from './JobFilterBar';
import type { JobSearch } from './useJobSearch';

interface JobSearchResultsProps {
  search: JobSearch;
  /** Adds the links to All jobs and Skills to learn next. */
  hasExploreLinks?: boolean;
}

export const JobSearchResults = memo(function JobSearchResults(props: JobSearchResultsProps): ReactElement {
  const { search, hasExploreLinks } = props;
  const { results, searchText, filters } = search;
  const navigation = useNavigation();
  const renderJobCard = useJobCardRenderer();
  const linksIndex = hasExploreLinks ? getExploreLinksIndex(results.length) : null;
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ScoredJob>) => (
      <Stack>
        {renderJobCard(item)}
        {index === linksIndex && (
          <ExploreLinks
            onOpenAllJobs={() => navigation.navigate('AllJobs', { searchText })}
            onOpenSkillInsights={() => navigation.navigate('SkillInsights')}
          />
        )}
      </Stack>
    ),
    [renderJobCard, linksIndex, navigation, searchText],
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
