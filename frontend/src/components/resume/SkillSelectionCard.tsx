import { SKILL_COUNT_LIMITS } from '@rolelight/domain';
import type { ImportedSkill, SkillKind } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { SKILL_KIND_LABELS } from '../../formatting/profile';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

const INSTRUCTIONS: Record<SkillKind, string> = {
  primary: 'Choose what you want to be hired for.',
  secondary: 'Choose from the rest. Skills you leave unchosen are not imported.',
};

interface SkillSelectionCardProps {
  kind: SkillKind;
  skills: ImportedSkill[];
  /** The skills of `kind` after the import, including those already in the profile. */
  totalCount: number;
  onChange: (skills: ImportedSkill[]) => void;
}

export function SkillSelectionCard({
  kind,
  skills,
  totalCount,
  onChange,
}: SkillSelectionCardProps): ReactElement | null {
  const offeredSkills = kind === 'primary' ? skills : skills.filter((skill) => skill.kind !== 'primary');
  if (offeredSkills.length === 0) return null;

  function toggleSkill(toggledSkill: ImportedSkill): void {
    const deselectedKind = kind === 'primary' ? 'secondary' : null;
    const nextKind = toggledSkill.kind === kind ? deselectedKind : kind;
    onChange(skills.map((skill) => (skill === toggledSkill ? { ...skill, kind: nextKind } : skill)));
  }

  return (
    <Card gap="sm">
      <SectionLabel detail={`${totalCount} of ${SKILL_COUNT_LIMITS[kind]}`}>
        {`${SKILL_KIND_LABELS[kind]} skills`}
      </SectionLabel>
      <Text variant="caption" color="textMuted">
        {INSTRUCTIONS[kind]}
      </Text>
      <ChipRow>
        {offeredSkills.map((skill) => (
          <Chip
            key={skill.name}
            role="checkbox"
            icon={skill.kind === kind ? 'checkmark' : 'add'}
            label={skill.name}
            aria-label={`${skill.name} as a ${kind} skill`}
            selected={skill.kind === kind}
            onPress={() => toggleSkill(skill)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
