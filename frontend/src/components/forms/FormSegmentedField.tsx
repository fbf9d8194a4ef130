import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

interface FormSegmentedFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  labelsByValue: Record<string, string>;
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  labelsByValue,
}: FormSegmentedFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const options = Object.entries(labelsByValue).map(([value, optionLabel]) => ({ value, label: optionLabel }));
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
