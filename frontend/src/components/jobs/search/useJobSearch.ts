import { countActiveFilters, EMPTY_JOB_FILTERS, getSearchTexts, searchJobs } from '@rolelight/domain';
import type { JobFilters, ScoredJob } from '@rolelight/domain';
import { useEffect, useMemo, useState } from 'react';
import { useFilteredJobs, useJobFilters } from '../../../data/jobs/jobFilters';
import { formatCount, formatNumber } from '../../../formatting/text';
import { useAnnouncement } from '../../ui/useAnnouncement';

const DEBOUNCE_DELAY_MS = 150;

export interface JobSearch {
  /** The jobs before search and filters. */
  sourceJobs: ScoredJob[];
  results: ScoredJob[];
  searchText: string;
  filters: JobFilters;
  isActive: boolean;
  clearSearchAndFilters: () => void;
}

export interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

/** `search` keeps its identity until typing pauses, so a keystroke re-renders no memoized list. */
export function useJobSearch(
  sourceJobs: ScoredJob[],
  initialText = '',
): { search: JobSearch; inputProps: SearchInputProps } {
  const [inputText, setInputText] = useState(initialText);
  const [searchText, setSearchText] = useState(initialText);
  const [filters, setFilters] = useJobFilters();
  const filteredJobs = useFilteredJobs(sourceJobs, filters);
  const results = useMemo(() => searchJobs(filteredJobs, searchText), [filteredJobs, searchText]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearchText(inputText.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);
  useAnnouncement(searchText === '' ? undefined : formatCount(results.length, 'result'));

  const search = useMemo(
    () => ({
      sourceJobs,
      results,
      searchText,
      filters,
      isActive: searchText !== '' || countActiveFilters(filters) > 0,
      clearSearchAndFilters(): void {
        setInputText('');
        setSearchText('');
        void setFilters(EMPTY_JOB_FILTERS);
      },
    }),
    [sourceJobs, results, searchText, filters, setFilters],
  );
  // The texts are built while the keyboard opens, so neither the first card nor the first search waits for them.
  const onFocus = (): void => void getSearchTexts(filteredJobs);
  return { search, inputProps: { value: inputText, onChangeText: setInputText, onFocus } };
}

/** `48 matches`, or `12 of 48 matches` while the search is active. */
export function formatResultCount(search: JobSearch, singular: string, plural?: string): string {
  const sourceCount = formatCount(search.sourceJobs.length, singular, plural);
  return search.isActive ? `${formatNumber(search.results.length)} of ${sourceCount}` : sourceCount;
}
