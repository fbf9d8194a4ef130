import { useNavigation } from '@react-navigation/native';
import { countActiveFilters, EMPTY_JOB_FILTERS, searchJobs } from '@rolelight/domain';
import type { JobFilters } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFilteredJobs, useJobFilters } from '../../../data/jobs/jobFilters';
import { useProfileFields } from '../../../data/profile';
import { useSalary } from '../../../data/salary';
import { formatCount } from '../../../formatting/text';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/ToastProvider';
import { JobFilterChips } from './JobFilterChips';
import { JobFilterForm } from './JobFilterForm';
import type { JobSearch } from './useJobSearch';

export function JobFilterBar({ search }: { search: JobSearch }): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { preferredWorkModes } = useProfileFields();
  const expectedSalary = useSalary().data?.expectedSalary ?? null;
  const [filters, setFilters] = useJobFilters();
  const [draftFilters, setDraftFilters] = useState<JobFilters | null>(null);

  function applyChipFilters(newFilters: JobFilters): void {
    const isSalaryFilterAdded = newFilters.meetsSalary && !filters.meetsSalary;
    if (expectedSalary !== null || !isSalaryFilterAdded) {
      void setFilters(newFilters);
      return;
    }
    showToast({
      message: 'This filter needs your expected salary',
      action: { label: 'Add it', onPress: () => navigation.navigate('EditProfileSection', { section: 'preferences' }) },
    });
  }

  function applyFilters(newFilters: JobFilters): void {
    void setFilters(newFilters);
    setDraftFilters(null);
  }

  return (
    <>
      <JobFilterChips
        filters={filters}
        preferredModes={preferredWorkModes}
        onChange={applyChipFilters}
        onOpenSheet={() => setDraftFilters(filters)}
      />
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
    </>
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

const styles = StyleSheet.create({ applyButton: { flexGrow: 1 } });
