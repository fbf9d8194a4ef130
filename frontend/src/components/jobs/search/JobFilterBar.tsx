import { countActiveFilters, EMPTY_JOB_FILTERS, searchJobs } from '@rolelight/domain';
import type { JobFilters } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFilteredJobs, useJobFilters } from '../../../data/jobs/jobFilters';
import { formatCount } from '../../../formatting/text';
import { spacing } from '../../../theme';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { JobFilterForm } from './JobFilterForm';
import { QuickFilterChips } from './QuickFilterChips';
import type { JobSearch } from './useJobSearch';

export function JobFilterBar({ search }: { search: JobSearch }): ReactElement {
  const [filters, setFilters] = useJobFilters();
  const [draftFilters, setDraftFilters] = useState<JobFilters | null>(null);
  const filterCount = countActiveFilters(filters);

  function applyFilters(newFilters: JobFilters): void {
    void setFilters(newFilters);
    setDraftFilters(null);
  }

  return (
    <Row gap="none">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={filterCount === 0 ? 'Filters' : `Filters · ${filterCount}`}
          aria-label={filterCount === 0 ? 'Filters' : `Filters, ${filterCount} active`}
          selected={filterCount > 0}
          onPress={() => setDraftFilters(filters)}
        />
        <QuickFilterChips />
      </ScrollView>
      {filterCount > 0 && (
        <Button
          variant="ghost"
          size="compact"
          label="Clear"
          aria-label="Clear filters"
          onPress={() => setFilters(EMPTY_JOB_FILTERS)}
          style={styles.clearButton}
        />
      )}
      <Sheet
        title="Filters"
        isVisible={draftFilters !== null}
        onClose={() => setDraftFilters(null)}
        footer={
          draftFilters && (
            <FilterSheetFooter
              search={search}
              draftFilters={draftFilters}
              onReset={() => setDraftFilters(EMPTY_JOB_FILTERS)}
              onApply={() => applyFilters(draftFilters)}
            />
          )
        }
      >
        {draftFilters && <JobFilterForm filters={draftFilters} onChange={setDraftFilters} />}
      </Sheet>
    </Row>
  );
}

interface FilterSheetFooterProps {
  search: JobSearch;
  draftFilters: JobFilters;
  onReset: () => void;
  onApply: () => void;
}

function FilterSheetFooter({ search, draftFilters, onReset, onApply }: FilterSheetFooterProps): ReactElement {
  const resultCount = useFilteredJobs(searchJobs(search.sourceJobs, search.searchText), draftFilters).length;
  return (
    <Row wrap>
      <Button variant="secondary" label="Reset" disabled={countActiveFilters(draftFilters) === 0} onPress={onReset} />
      <Button label={`Show ${formatCount(resultCount, 'job')}`} onPress={onApply} style={styles.applyButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  clearButton: { marginLeft: spacing.sm, marginRight: spacing.md },
  applyButton: { flexGrow: 1 },
});
