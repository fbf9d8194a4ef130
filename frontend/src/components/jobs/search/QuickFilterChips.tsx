import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJobFilters } from '../../../data/jobs/jobFilters';
import { useProfile } from '../../../data/profile';
import { useSalary } from '../../../data/salary';
import { Chip } from '../../ui/Chip';
import { useToast } from '../../ui/ToastProvider';
import { WorkModeChips } from './WorkModeChips';

/** The filters that apply in one tap, as items of the surrounding row. */
export function QuickFilterChips(): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [filters, setFilters] = useJobFilters();
  const expectedSalary = useSalary().data?.expectedSalary ?? null;
  const preferredModes = useProfile().data?.preferredWorkModes ?? [];
  const arePreferredModesSelected =
    filters.workModes.length === preferredModes.length &&
    preferredModes.every((workMode) => filters.workModes.includes(workMode));

  function toggleSalaryFilter(): void {
    if (expectedSalary !== null || filters.meetsSalary) {
      void setFilters({ ...filters, meetsSalary: !filters.meetsSalary });
      return;
    }
    showToast({
      message: 'This filter needs your expected salary',
      action: { label: 'Add it', onPress: () => navigation.navigate('EditProfileSection', { section: 'preferences' }) },
    });
  }

  return (
    <>
      {preferredModes.length > 0 && (
        <Chip
          role="checkbox"
          label="My work modes"
          selected={arePreferredModesSelected}
          onPress={() => setFilters({ ...filters, workModes: arePreferredModesSelected ? [] : preferredModes })}
        />
      )}
      <Chip role="checkbox" label="My salary" selected={filters.meetsSalary} onPress={toggleSalaryFilter} />
      <Chip
        role="checkbox"
        label="My skills"
        selected={filters.usesHeldSkills}
        onPress={() => setFilters({ ...filters, usesHeldSkills: !filters.usesHeldSkills })}
      />
      <WorkModeChips value={filters.workModes} onChange={(workModes) => setFilters({ ...filters, workModes })} />
    </>
  );
}
