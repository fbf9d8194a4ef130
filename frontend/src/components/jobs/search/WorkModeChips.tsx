import type { WorkMode } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { WORK_MODE_LABELS } from '../../../formatting/jobs';
import { Chip } from '../../ui/Chip';

const WORK_MODES: readonly WorkMode[] = ['remote', 'hybrid', 'onsite'];

interface WorkModeChipsProps {
  value: WorkMode[];
  onChange: (workModes: WorkMode[]) => void;
}

/** One toggle per work mode, as items of the surrounding row. */
export function WorkModeChips({ value, onChange }: WorkModeChipsProps): ReactElement[] {
  return WORK_MODES.map((workMode) => {
    const isSelected = value.includes(workMode);
    return (
      <Chip
        key={workMode}
        role="checkbox"
        label={WORK_MODE_LABELS[workMode]}
        selected={isSelected}
        onPress={() => onChange(isSelected ? value.filter((other) => other !== workMode) : [...value, workMode])}
      />
    );
  });
}
