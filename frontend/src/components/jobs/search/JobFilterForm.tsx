import type { JobFilters } from '@rolelight/domain';
import type { ReactElement, ReactNode } from 'react';
import { useCitySuggestions } from '../../../data/jobs/suggestions';
import { useSalary } from '../../../data/salary';
import { formatSalaryAmount } from '../../../formatting/salary';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SearchField } from '../../ui/SearchField';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { MATCH_LEVELS } from '../MatchScoreRing';
import { WorkModeChips } from './WorkModeChips';

const ANY_OPTION = { value: 'any', label: 'Any' };
const MIN_SCORE_OPTIONS = MATCH_LEVELS.map(({ minScore }) => ({
  value: `${minScore}`,
  label: `${minScore}+`,
})).reverse();
const MAX_AGE_DAYS_OPTIONS = [
  { value: '1', label: '24 hours' },
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
];

interface JobFilterFormProps {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

export function JobFilterForm({ filters, onChange }: JobFilterFormProps): ReactElement {
  const { data: salary } = useSalary();
  const cityNames = useCitySuggestions(filters.city);
  const expectedSalary =
    salary && salary.expectedSalary !== null ? formatSalaryAmount(salary.expectedSalary, salary.salaryCurrency) : null;
  return (
    <Stack gap="lg">
      <FilterSection title="City">
        <SearchField
          label="City"
          placeholder="Any city"
          autoCapitalize="words"
          returnKeyType="done"
          value={filters.city}
          onChangeText={(city) => onChange({ ...filters, city })}
        />
        <ChipRow>
          {cityNames.map((city) => (
            <Chip
              key={city}
              label={city}
              selected={city === filters.city}
              onPress={() => onChange({ ...filters, city: city === filters.city ? '' : city })}
            />
          ))}
        </ChipRow>
      </FilterSection>
      <FilterSection title="Work mode">
        <ChipRow>
          <WorkModeChips value={filters.workModes} onChange={(workModes) => onChange({ ...filters, workModes })} />
        </ChipRow>
      </FilterSection>
      <LimitSelector
        title="Minimum score"
        options={MIN_SCORE_OPTIONS}
        value={filters.minScore}
        onChange={(minScore) => onChange({ ...filters, minScore })}
      />
      <LimitSelector
        title="Posted within"
        options={MAX_AGE_DAYS_OPTIONS}
        value={filters.maxAgeDays}
        onChange={(maxAgeDays) => onChange({ ...filters, maxAgeDays })}
      />
      <SwitchRow
        title="Meets my salary"
        subtitle={
          expectedSalary
            ? `Pays ${expectedSalary} or more, in the same currency`
            : 'Add your expected salary to your profile first'
        }
        disabled={!expectedSalary && !filters.meetsSalary}
        value={filters.meetsSalary}
        onValueChange={(meetsSalary) => onChange({ ...filters, meetsSalary })}
      />
      <SwitchRow
        title="Uses my skills"
        subtitle="Asks for at least one skill you have"
        value={filters.usesHeldSkills}
        onValueChange={(usesHeldSkills) => onChange({ ...filters, usesHeldSkills })}
      />
    </Stack>
  );
}

function FilterSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Stack>
  );
}

interface LimitSelectorProps {
  title: string;
  options: { value: string; label: string }[];
  /** Null means no limit. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function LimitSelector({ title, options, value, onChange }: LimitSelectorProps): ReactElement {
  return (
    <FilterSection title={title}>
      <SegmentedControl
        label={title}
        options={[ANY_OPTION, ...options]}
        value={String(value ?? ANY_OPTION.value)}
        onChange={(option) => onChange(option === ANY_OPTION.value ? null : Number(option))}
      />
    </FilterSection>
  );
}
