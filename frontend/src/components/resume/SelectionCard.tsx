import type { Selectable } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { RowDescription } from '../../formatting/profile';
import { Card } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { SectionLabel } from '../ui/SectionLabel';

interface SelectionCardProps<Value> {
  label: string;
  items: Selectable<Value>[];
  describeValue: (value: Value) => RowDescription;
  onChange: (items: Selectable<Value>[]) => void;
}

export function SelectionCard<Value>({
  label,
  items,
  describeValue,
  onChange,
}: SelectionCardProps<Value>): ReactElement | null {
  if (items.length === 0) return null;

  function toggleItem(toggledItem: Selectable<Value>): void {
    onChange(items.map((item) => (item === toggledItem ? { ...item, isSelected: !item.isSelected } : item)));
  }

  const selectedCount = items.filter((item) => item.isSelected).length;
  return (
    <Card gap="sm">
      <SectionLabel detail={`${selectedCount} of ${items.length} chosen`}>{label}</SectionLabel>
      {items.map((item, index) => (
        <RadioRow
          key={index}
          role="checkbox"
          {...describeValue(item.value)}
          selected={item.isSelected}
          onPress={() => toggleItem(item)}
        />
      ))}
    </Card>
  );
}
