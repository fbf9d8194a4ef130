import { workModeSchema } from '@rolelight/domain';
import type { WorkMode } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { WORK_MODE_LABELS } from '../../../formatting/jobs';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Field } from '../../ui/Field';
import type { PreferencesControl } from './control';

export function WorkModeField({ control }: { control: PreferencesControl }): ReactElement {
  const { value: selectedModes, onChange } = useController({ control, name: 'preferredWorkModes' }).field;

  function toggleMode(mode: WorkMode): void {
    const otherModes = selectedModes.filter((selectedMode) => selectedMode !== mode);
    onChange(selectedModes.includes(mode) ? otherModes : [...otherModes, mode]);
  }

  return (
    <Field label="Where you like to work" hint="Choose any that suit you.">
      <ChipRow>
        {workModeSchema.options.map((mode) => (
          <Chip
            key={mode}
            role="checkbox"
            icon={selectedModes.includes(mode) ? 'checkmark' : 'add'}
            label={WORK_MODE_LABELS[mode]}
            selected={selectedModes.includes(mode)}
            onPress={() => toggleMode(mode)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
