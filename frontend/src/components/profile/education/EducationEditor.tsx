import { listEducation, PROFILE_LIMITS } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { FormSheet } from '../../forms/FormSheet';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { AddEntryButton } from '../AddEntryButton';
import { EmptyListHint } from '../EmptyListHint';
import { EntryList } from '../EntryList';
import { useEntrySheet } from '../useEntrySheet';
import { useRemoveEntryAction } from '../useRemoveEntryAction';
import { EducationForm } from './EducationForm';

export function EducationEditor({ profile }: { profile: ProfileFields }): ReactElement {
  const sheet = useEntrySheet('education', profile);
  const editedEntry = profile.education[sheet.entryId];
  const removeAction = useRemoveEntryAction('education', editedEntry, sheet.sheetProps.onClose);
  const entries = listEducation(profile);
  return (
    <>
      <Card>
        <SectionLabel>Qualifications</SectionLabel>
        {entries.length === 0 && (
          <EmptyListHint
            illustration="education"
            message="Degrees, school diplomas, apprenticeships and courses all count."
          />
        )}
        <EntryList entries={entries} onSelect={sheet.openEntry} />
        <AddEntryButton
          label="Add education"
          entryCount={entries.length}
          maxEntryCount={PROFILE_LIMITS.educationMaxCount}
          hasUnsavedEntry={sheet.hasUnsavedEntry}
          onPress={sheet.openNewEntry}
        />
      </Card>
      <FormSheet
        {...sheet.sheetProps}
        title={editedEntry ? 'Edit education' : 'New education'}
        submitLabel="Save education"
        removeAction={removeAction}
      >
        <EducationForm key={sheet.entryId} {...sheet.formProps} />
      </FormSheet>
    </>
  );
}
