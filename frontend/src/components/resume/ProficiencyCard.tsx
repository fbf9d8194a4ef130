import { SKILL_LEVEL_LABELS } from '@rolelight/domain';
import type { ImportedSkill, ProficiencyFormValues, SkillProficiency } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormSegmentedField } from '../forms/FormSegmentedField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

interface ProficiencyCardProps {
  control: Control<ProficiencyFormValues, unknown, SkillProficiency>;
  skills: ImportedSkill[];
}

/** Asks once for the level and years that the file does not state. */
export function ProficiencyCard({ control, skills }: ProficiencyCardProps): ReactElement | null {
  const needsLevel = skills.some((skill) => skill.level === null);
  const needsYears = skills.some((skill) => skill.years === null);
  if (!needsLevel && !needsYears) return null;
  return (
    <Card>
      <SectionLabel>Missing skill details</SectionLabel>
      <Text variant="caption" color="textMuted">
        Used where the file says nothing. You can adjust each skill afterwards.
      </Text>
      {needsLevel && (
        <FormSegmentedField control={control} name="level" label="Level" labelsByValue={SKILL_LEVEL_LABELS} />
      )}
      {needsYears && (
        <FormTextField
          control={control}
          name="years"
          label="Years of experience"
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
    </Card>
  );
}
