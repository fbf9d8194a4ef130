import { getSearchIndex } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useCatalogue } from '../../../data/jobs/catalogue';
import { SearchField } from '../../ui/SearchField';
import type { SearchInputProps } from './useJobSearch';

export function JobSearchField(inputProps: SearchInputProps): ReactElement {
  const { data: catalogue } = useCatalogue();

  // Runs while the keyboard opens, so neither the first card nor the first search waits for it.
  function prepareSearchIndex(): void {
    if (catalogue) getSearchIndex(catalogue);
  }

  return (
    <SearchField
      {...inputProps}
      variant="header"
      label="Search jobs"
      placeholder="Title, company or skill"
      onFocus={prepareSearchIndex}
    />
  );
}
