import { buildEducationFormValues, createEducationFormSchema } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useProfileEditor } from '../../../data/profile';
import { DraftBanner } from '../../forms/DraftBanner';
import { FormYearField } from '../../forms/FormYearField';
import { useDraftForm } from '../../forms/useDraftForm';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { buildEntryDraftKey } from '../useEntrySheet';
import type { EntryFormProps } from '../useEntrySheet';

export function EducationForm({ profile, entryId, ...formProps }: EntryFormProps): ReactElement {
  const { getCurrentTime } = useServices();
  const editor = useProfileEditor();
  const { control, getNextKeyProps, submit, draftState } = useDraftForm({
    ...formProps,
    draftKey: buildEntryDraftKey('education', entryId),
    savedValues: buildEducationFormValues(profile.education[entryId]),
    schema: createEducationFormSchema(getCurrentTime()),
    save: (fields, draft) => editor.saveEntry('education', { ...fields, id: entryId }, draft),
  });
  return (
    <>
      <DraftBanner {...draftState} />
      <FormTextField
        control={control}
        name="institution"
        label="School or university"
        autoCapitalize="words"
        {...getNextKeyProps('qualification')}
      />
      <FormTextField
        control={control}
        name="qualification"
        label="Qualification"
        hint="Such as BSc Computer Science."
        autoCapitalize="words"
        {...getNextKeyProps('startYear')}
      />
      <Row gap="md" align="flex-start">
        <FormYearField control={control} name="startYear" label="Start year" {...getNextKeyProps('endYear')} />
        <FormYearField control={control} name="endYear" label="End year" onSubmitEditing={submit} />
      </Row>
      <Text variant="caption" color="textMuted">
        Still studying? Enter the year you expect to finish, or leave it empty.
      </Text>
    </>
  );
}
