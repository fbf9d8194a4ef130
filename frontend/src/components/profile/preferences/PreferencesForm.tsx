import { buildPreferencesFormValues, createPreferencesFormSchema, getCountryCurrency } from '@rolelight/domain';
import type { Preferences, ProfileFields, Salary } from '@rolelight/domain';
import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useProfileEditor } from '../../../data/profile';
import type { FormDraft } from '../../../data/queue/edit';
import { useSaveSalary } from '../../../data/salary';
import { DraftBanner } from '../../forms/DraftBanner';
import { pickChangedFields } from '../../forms/pickChangedFields';
import { useDraftForm } from '../../forms/useDraftForm';
import type { FormProps } from '../../forms/useDraftForm';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { IconText } from '../../ui/IconText';
import { SectionLabel } from '../../ui/SectionLabel';
import { CurrencyField } from './CurrencyField';
import { SalaryField } from './SalaryField';
import { WorkModeField } from './WorkModeField';

const BLANK_SALARY_FIELDS = { currentSalary: null, expectedSalary: null, salaryCurrency: '' };

interface PreferencesFormProps extends FormProps {
  profile: ProfileFields;
  salary: Salary | null;
}

export function PreferencesForm({ profile, salary, ...formProps }: PreferencesFormProps): ReactElement {
  const editor = useProfileEditor();
  const saveSalary = useSaveSalary();
  const [{ currencyCode, regionCode }] = useLocales();

  async function savePreferences(preferences: Preferences, draft: FormDraft): Promise<void> {
    const { noticePeriodDays, preferredWorkModes, ...salaryFields } = preferences;
    await editor.saveFields(pickChangedFields({ noticePeriodDays, preferredWorkModes }, profile), draft);
    const salaryChanges = pickChangedFields(salaryFields, salary ?? BLANK_SALARY_FIELDS);
    if (Object.keys(salaryChanges).length > 0) await saveSalary(salaryChanges, draft);
  }

  const { control, getNextKeyProps, draftState } = useDraftForm({
    ...formProps,
    draftKey: 'preferences',
    savedValues: buildPreferencesFormValues(profile, salary, currencyCode ?? getCountryCurrency(regionCode)),
    schema: createPreferencesFormSchema(),
    save: savePreferences,
  });
  return (
    <>
      <DraftBanner {...draftState} />
      <Card gap="lg">
        <SectionLabel detail="Optional">Salary</SectionLabel>
        <CurrencyField control={control} />
        <SalaryField
          control={control}
          name="currentSalary"
          label="Current salary"
          {...getNextKeyProps('expectedSalary')}
        />
        <SalaryField
          control={control}
          name="expectedSalary"
          label="Expected salary"
          {...getNextKeyProps('noticePeriodDays')}
        />
        <IconText icon="lock-closed-outline" text="Only companies you apply to can see your salary." />
      </Card>
      <Card gap="lg">
        <SectionLabel detail="Optional">Preferences</SectionLabel>
        <FormTextField
          control={control}
          name="noticePeriodDays"
          label="Notice period in days"
          hint="Leave it empty if you can start right away."
          keyboardType="number-pad"
          returnKeyType="done"
        />
        <WorkModeField control={control} />
      </Card>
    </>
  );
}
