import { buildExperienceTotalFormValues, createExperienceTotalFormSchema } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useProfileEditor } from '../../../data/profile';
import { DraftBanner } from '../../forms/DraftBanner';
import { useDraftForm } from '../../forms/useDraftForm';
import type { FormProps } from '../../forms/useDraftForm';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ExperienceTotalForm({ totalMonths, ...formProps }: FormProps & { totalMonths: number }): ReactElement {
  const editor = useProfileEditor();
  const { control, draftState } = useDraftForm({
    ...formProps,
    draftKey: 'experienceTotal',
    savedValues: buildExperienceTotalFormValues(totalMonths),
    schema: createExperienceTotalFormSchema(),
    save: (fields, draft) => editor.saveFields(fields, draft),
  });
  return (
    <>
      <DraftBanner {...draftState} />
      <Text color="textMuted">
        Enter your own total if your roles leave out part of your career. It stays fixed until you change it.
      </Text>
      <Row gap="md" align="flex-start">
        <Stack flex={1}>
          <FormTextField control={control} name="years" label="Years" keyboardType="number-pad" selectTextOnFocus />
        </Stack>
        <Stack flex={1}>
          <FormTextField control={control} name="months" label="Months" keyboardType="number-pad" selectTextOnFocus />
        </Stack>
      </Row>
    </>
  );
}
