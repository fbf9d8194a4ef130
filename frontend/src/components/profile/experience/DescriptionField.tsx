import { PROFILE_LIMITS } from '@rolelight/domain';
import type { ExperienceFields, ExperienceFormValues } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../ui/FormTextField';

interface DescriptionFieldProps {
  control: Control<ExperienceFormValues, unknown, ExperienceFields>;
}

/** Has no `maxLength`, which would cut pasted text without saying so. */
export function DescriptionField({ control }: DescriptionFieldProps): ReactElement {
  const { length } = useWatch({ control, name: 'description' });
  return (
    <FormTextField
      control={control}
      name="description"
      label="Description (optional)"
      placeholder="What you did and what came of it"
      hint={`${length} of ${PROFILE_LIMITS.descriptionMaxLength} characters`}
      multiline
    />
  );
}
