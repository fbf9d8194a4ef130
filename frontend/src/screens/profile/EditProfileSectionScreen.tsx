import { SETUP_STEPS } from '@rolelight/domain';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import type { FormHandle } from '../../components/forms/useDraftForm';
import { SectionEditor } from '../../components/profile/SectionEditor';
import { SECTIONS } from '../../components/profile/sections';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useDrafts } from '../../data/drafts';
import { useProfileFields } from '../../data/profile';
import { useSalary } from '../../data/salary';
import type { StackScreenProps } from '../../navigation/types';

export function EditProfileSectionScreen({ navigation, route }: StackScreenProps<'EditProfileSection'>): ReactElement {
  const { section } = route.params;
  const profile = useProfileFields();
  const formRef = useRef<FormHandle>(null);
  const areDraftsLoaded = useDrafts().data !== undefined;
  const isSalaryLoaded = useSalary().data !== undefined;

  // A link can name any section.
  if (!SETUP_STEPS.includes(section)) {
    return (
      <Screen title="Edit profile" onBack={navigation.goBack}>
        <EmptyState
          illustration="search"
          title="This section doesn't exist"
          action={{ label: 'Open my profile', onPress: () => navigation.popTo('Tabs', { screen: 'Profile' }) }}
        />
      </Screen>
    );
  }

  const { label, isForm } = SECTIONS[section];
  const isFormLoaded = areDraftsLoaded && (section !== 'preferences' || isSalaryLoaded);
  const footer = isForm ? (
    <Button label="Save" disabled={!isFormLoaded} onPress={() => formRef.current?.submit()} />
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );
  return (
    <Screen title={label} onBack={navigation.goBack} footer={footer}>
      <SectionEditor ref={formRef} section={section} profile={profile} onSaved={navigation.goBack} />
    </Screen>
  );
}
