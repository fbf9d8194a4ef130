import { buildExperienceFormValues, createExperienceFormSchema } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../../contexts/ServicesContext';
import { useProfileEditor } from '../../../data/profile';
import { DraftBanner } from '../../forms/DraftBanner';
import { useDraftForm } from '../../forms/useDraftForm';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/SwitchRow';
import { buildEntryDraftKey } from '../useEntrySheet';
import type { EntryFormProps } from '../useEntrySheet';
import { DescriptionField } from './DescriptionField';
import { MonthYearFields } from './MonthYearFields';

export function ExperienceForm({ profile, entryId, ...formProps }: EntryFormProps): ReactElement {
  const { getCurrentTime } = useServices();
  const editor = useProfileEditor();
  const { control, getNextKeyProps, draftState } = useDraftForm({
    ...formProps,
    draftKey: buildEntryDraftKey('experience', entryId),
    savedValues: buildExperienceFormValues(profile.experience[entryId]),
    schema: createExperienceFormSchema(getCurrentTime()),
    async save(fields, draft) {
      await editor.saveEntry('experience', { ...fields, id: entryId }, draft);
      if (profile.hasNoExperience) await editor.saveBackgroundFields({ hasNoExperience: false });
    },
  });
  const { value: isCurrent, onChange: setIsCurrent } = useController({ control, name: 'current' }).field;
  return (
    <>
      <DraftBanner {...draftState} />
      <FormTextField
        control={control}
        name="role"
        label="Job title"
        autoComplete="organization-title"
        autoCapitalize="words"
        {...getNextKeyProps('company')}
      />
      <FormTextField
        control={control}
        name="company"
        label="Company"
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <MonthYearFields control={control} boundary="start" />
      <SwitchRow title="I work here now" value={isCurrent} onValueChange={setIsCurrent} />
      {!isCurrent && <MonthYearFields control={control} boundary="end" />}
      <DescriptionField control={control} />
    </>
  );
}
