import type { SlotOption } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatTimeRange, formatWeekdayDate } from '../../formatting/dates';
import { RadioRow } from '../ui/RadioRow';
import { Tag } from '../ui/Tag';

interface SlotOptionRowProps {
  option: SlotOption;
  isSelected: boolean;
  onSelect: () => void;
  now: number;
}

function SlotWarningTag({ option }: { option: SlotOption }): ReactElement | null {
  if (option.isExpired) return <Tag tone="neutral" label="Passed" aria-label="This time has passed" />;
  return option.overlappingEntry && <Tag tone="warning" label="Overlaps" aria-label="Overlaps another interview" />;
}

export function SlotOptionRow({ option, isSelected, onSelect, now }: SlotOptionRowProps): ReactElement {
  return (
    <RadioRow
      title={formatWeekdayDate(option.slot.startAt, now)}
      subtitle={formatTimeRange(option.slot)}
      trailing={<SlotWarningTag option={option} />}
      selected={isSelected}
      disabled={option.isExpired}
      onPress={onSelect}
    />
  );
}
