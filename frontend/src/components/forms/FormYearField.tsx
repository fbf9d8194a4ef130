import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../ui/FormTextField';
import { Stack } from '../ui/Stack';

/** Shares the width of a Row with its sibling. */
export function FormYearField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  return (
    <Stack flex={1}>
      <FormTextField placeholder="YYYY" keyboardType="number-pad" maxLength={4} returnKeyType="done" {...props} />
    </Stack>
  );
}
