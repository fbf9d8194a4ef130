import { BASICS_LABELS, buildBasicsFormValues, createBasicsFormSchema } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfileEditor } from '../../../data/profile';
import { useSignInEmail } from '../../../data/session/auth';
import { DraftBanner } from '../../forms/DraftBanner';
import { pickChangedFields } from '../../forms/pickChangedFields';
import { useDraftForm } from '../../forms/useDraftForm';
import type { FormProps } from '../../forms/useDraftForm';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { IconText } from '../../ui/IconText';
import { PhoneField } from './PhoneField';

export function BasicsForm({ profile, ...formProps }: FormProps & { profile: ProfileFields }): ReactElement {
  const editor = useProfileEditor();
  const signInEmail = useSignInEmail();
  const [{ regionCode }] = useLocales();
  const { control, getNextKeyProps, changeValue, submit, draftState } = useDraftForm({
    ...formProps,
    draftKey: 'basics',
    savedValues: buildBasicsFormValues(profile, regionCode ?? ''),
    schema: createBasicsFormSchema(),
    save: (basics, draft) => editor.saveFields(pickChangedFields(basics, profile), draft),
  });
  const isEmailEmpty = useWatch({ control, name: 'email', compute: (email) => email === '' });
  const emailAction =
    signInEmail && isEmailEmpty
      ? { label: 'Use my sign-in address', onPress: () => changeValue('email', signInEmail) }
      : undefined;
  return (
    <Card gap="lg">
      <DraftBanner {...draftState} />
      <FormTextField
        control={control}
        name="fullName"
        label={BASICS_LABELS.fullName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextKeyProps('headline')}
      />
      <FormTextField
        control={control}
        name="headline"
        label={`${BASICS_LABELS.headline} (optional)`}
        hint="One line about what you do."
        {...getNextKeyProps('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={BASICS_LABELS.email}
        labelAction={emailAction}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getNextKeyProps('phone')}
      />
      <PhoneField control={control} {...getNextKeyProps('city')} />
      <FormTextField
        control={control}
        name="city"
        label={BASICS_LABELS.city}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <IconText icon="lock-closed-outline" text="Only companies you apply to can see your profile." />
    </Card>
  );
}
