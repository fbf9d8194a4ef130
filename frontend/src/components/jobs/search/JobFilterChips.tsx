import { countActiveFilters, EMPTY_JOB_FILTERS } from '@rolelight/domain';
import type { JobFilters, WorkMode } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { WorkModeChips } from './WorkModeChips';

interface JobFilterChipsProps {
  filters: JobFilters;
  preferredModes: WorkMode[];
  onChange: (filters: JobFilters) => void;
  onOpenSheet: () => void;
}

/** The chip that opens the filter sheet, and the filters that apply in one tap. */
export function JobFilterChips({ filters, preferredModes, onChange, onOpenSheet }: JobFilterChipsProps): ReactElement {
  const filterCount = countActiveFilters(filters);
  const arePreferredModesSelected =
    filters.workModes.length === preferredModes.length &&
    preferredModes.every((workMode) => filters.workModes.includes(workMode));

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
          onPress={onOpenSheet}
        />
        {preferredModes.length > 0 && (
          <Chip
            role="checkbox"
            label="My work modes"
            selected={arePreferredModesSelected}
            onPress={() => onChange({ ...filters, workModes: arePreferredModesSelected ? [] : preferredModes })}
          />
        )}
        <Chip
          role="checkbox"
          label="My salary"
          selected={filters.meetsSalary}
          onPress={() => onChange({ ...filters, meetsSalary: !filters.meetsSalary })}
        />
        <Chip
          role="checkbox"
          label="My skills"
          selected={filters.usesHeldSkills}
          onPress={() => onChange({ ...filters, usesHeldSkills: !filters.usesHeldSkills })}
        />
        <WorkModeChips value={filters.workModes} onChange={(workModes) => onChange({ ...filters, workModes })} />
      </ScrollView>
      {filterCount > 0 && (
        <Button
          variant="ghost"
          size="compact"
          label="Clear"
          aria-label="Clear filters"
          onPress={() => onChange(EMPTY_JOB_FILTERS)}
          style={styles.clearButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  clearButton: { marginLeft: spacing.sm, marginRight: spacing.md },
});
