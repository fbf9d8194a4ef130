import type { ReactElement } from 'react';
import { SearchField } from '../../ui/SearchField';
import type { SearchInputProps } from './useJobSearch';

export function JobSearchField(inputProps: SearchInputProps & { readOnly?: boolean }): ReactElement {
  return <SearchField {...inputProps} variant="header" label="Search jobs" placeholder="Title, company or skill" />;
}
