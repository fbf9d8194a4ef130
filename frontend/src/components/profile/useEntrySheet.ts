import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useDraftKeys } from '../../data/drafts';
import type { EntrySection } from '../../data/profile';
import type { SheetVisibility } from './forms/FormSheet';

export function buildEntryDraftKey(section: EntrySection, entryId: string): string {
  return `${section}-${entryId}`;
}

interface EntrySheet {
  sheetProps: SheetVisibility & { entryId: string };
  /** Whether an entry was typed but never saved, or was refused. `openNewEntry` then continues it. */
  hasUnsavedEntry: boolean;
  openEntry: (entryId: string) => void;
  openNewEntry: () => void;
}

export function useEntrySheet(section: EntrySection, entriesById: object): EntrySheet {
  const { generateId } = useServices();
  const [entryId, setEntryId] = useState('');
  const keyPrefix = buildEntryDraftKey(section, '');
  const unsavedEntryId = useDraftKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length))
    .find((id) => !(id in entriesById));
  return {
    sheetProps: { entryId, isVisible: entryId !== '', onClose: () => setEntryId('') },
    hasUnsavedEntry: unsavedEntryId !== undefined,
    openEntry: setEntryId,
    openNewEntry: () => setEntryId(unsavedEntryId ?? generateId()),
  };
}
