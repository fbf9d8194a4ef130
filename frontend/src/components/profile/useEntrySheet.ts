import type { ProfileFields } from '@rolelight/domain';
import { useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useDraftKeys } from '../../data/drafts';
import type { EntrySection } from '../../data/profile';
import type { SheetVisibility } from '../forms/FormSheet';
import type { FormHandle, FormProps } from '../forms/useDraftForm';

export function buildEntryDraftKey(section: EntrySection, entryId: string): string {
  return `${section}-${entryId}`;
}

export interface EntryFormProps extends FormProps {
  profile: ProfileFields;
  /** A new entry has an id that `profile` does not contain. */
  entryId: string;
}

interface EntrySheet {
  /** Empty while the sheet is closed. */
  entryId: string;
  sheetProps: SheetVisibility & { formRef: RefObject<FormHandle | null> };
  formProps: EntryFormProps;
  /** Whether an entry was typed but never saved, or was refused. `openNewEntry` then continues it. */
  hasUnsavedEntry: boolean;
  openEntry: (entryId: string) => void;
  openNewEntry: () => void;
}

export function useEntrySheet(section: EntrySection, profile: ProfileFields): EntrySheet {
  const { generateId } = useServices();
  const formRef = useRef<FormHandle>(null);
  const [entryId, setEntryId] = useState('');
  const closeSheet = (): void => setEntryId('');
  const keyPrefix = buildEntryDraftKey(section, '');
  const unsavedEntryId = useDraftKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length))
    .find((id) => !(id in profile[section]));
  return {
    entryId,
    sheetProps: { formRef, isVisible: entryId !== '', onClose: closeSheet },
    formProps: { ref: formRef, profile, entryId, onSaved: closeSheet },
    hasUnsavedEntry: unsavedEntryId !== undefined,
    openEntry: setEntryId,
    openNewEntry: () => setEntryId(unsavedEntryId ?? generateId()),
  };
}
