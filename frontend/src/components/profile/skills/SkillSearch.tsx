import { hasSkillNamed, PROFILE_LIMITS } from '@rolelight/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useSkillSuggestions } from '../../../data/jobs/suggestions';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SearchField } from '../../ui/SearchField';
import { Stack } from '../../ui/Stack';

interface SkillSearchProps {
  heldNames: string[];
  onSelect: (name: string) => void;
}

export function SkillSearch({ heldNames, onSelect }: SkillSearchProps): ReactElement {
  const [text, setText] = useState('');
  const typedName = text.trim();
  const suggestions = useSkillSuggestions(typedName, heldNames);

  function selectName(name: string): void {
    setText('');
    onSelect(name);
  }

  return (
    <Stack gap="sm">
      <SearchField
        label="Add a skill"
        value={text}
        onChangeText={setText}
        maxLength={PROFILE_LIMITS.skillNameMaxLength}
        autoCapitalize="sentences"
        returnKeyType="next"
        onSubmitEditing={() => typedName !== '' && selectName(typedName)}
      />
      <ChipRow>
        {suggestions.map(({ name }) => (
          <Chip key={name} icon="add" label={name} aria-label={`Add ${name}`} onPress={() => selectName(name)} />
        ))}
        {typedName !== '' && !hasSkillNamed(suggestions, typedName) && (
          <Chip
            icon="add"
            label={`Add "${typedName}"`}
            aria-label={`Add ${typedName}`}
            onPress={() => selectName(typedName)}
          />
        )}
      </ChipRow>
    </Stack>
  );
}
