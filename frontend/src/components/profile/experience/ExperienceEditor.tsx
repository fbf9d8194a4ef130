import { listExperience, PROFILE_LIMITS } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useProfileEditor } from '../../../data/profile';
import { FormSheet } from '../../forms/FormSheet';
import { Card } from '../../ui/Card';
import { RadioRow } from '../../ui/RadioRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { AddEntryButton } from '../AddEntryButton';
import { EmptyListHint } from '../EmptyListHint';
import { EntryList } from '../EntryList';
import { PendingProfileMark } from '../PendingProfileMark';
import { useEntrySheet } from '../useEntrySheet';
import { useRemoveEntryAction } from '../useRemoveEntryAction';
import { ExperienceForm } from './ExperienceForm';
import { ExperienceTotalCard } from './ExperienceTotalCard';

export function ExperienceEditor({ profile }: { profile: ProfileFields }): ReactElement {
  const editor = useProfileEditor();
  const sheet = useEntrySheet('experience', profile);
  const editedRole = profile.experience[sheet.entryId];
  const removeAction = useRemoveEntryAction('experience', editedRole, sheet.sheetProps.onClose);
  const roles = listExperience(profile);
  return (
    <>
      <Card>
        <SectionLabel>Roles</SectionLabel>
        {roles.length === 0 && (
          <EmptyListHint illustration="jobs" message="Internships and freelance work count too." />
        )}
        <EntryList entries={roles} onSelect={sheet.openEntry} />
        <AddEntryButton
          label="Add a role"
          entryCount={roles.length}
          maxEntryCount={PROFILE_LIMITS.experienceMaxCount}
          hasUnsavedEntry={sheet.hasUnsavedEntry}
          onPress={sheet.openNewEntry}
        />
      </Card>
      {roles.length === 0 && (
        <RadioRow
          role="checkbox"
          title="I have no work experience yet"
          selected={profile.hasNoExperience}

          onPress={() => editor.saveFields({ hasNoExperience: !profile.hasNoExperience })}
        />
      )}
      <PendingProfileMark keys={['hasNoExperience']} />
      <ExperienceTotalCard profile={profile} />
      <FormSheet
        {...sheet.sheetProps}
        title={editedRole ? 'Edit role' : 'New role'}
        submitLabel="Save role"
        removeAction={removeAction}
      >
        <ExperienceForm key={sheet.entryId} {...sheet.formProps} />
      </FormSheet>
    </>
  );
}
