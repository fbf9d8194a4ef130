import { BLANK_PROFILE_FIELDS, profileSchema } from '@rolelight/domain';
import type { Profile, ProfileFields } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { defineDocumentResource } from './core/resource';
import { useResource } from './core/useResource';
import { attachDraft, deleteDraft } from './drafts';
import type { DocumentWrite, FormDraft, NewEdit } from './queue/edit';
import { useEditQueueState } from './queue/useEditQueue';
import type { Account } from './session/account';

const ENTRY_SECTIONS = ['skills', 'experience', 'education'] as const;
export type EntrySection = (typeof ENTRY_SECTIONS)[number];

const getProfilePath = (uid: string): string => `profiles/${uid}`;

const profileResource = defineDocumentResource({
  key: 'profile',
  schema: profileSchema,
  getPath: getProfilePath,
});

/** `data` is null only when the server confirmed that there is no profile. */
export function useProfile(): UseQueryResult<Profile | null> {
  return useResource(profileResource);
}

/** For screens, which open only once the profile's state is known. A new account has blank fields. */
export function useProfileFields(): ProfileFields {
  return useProfile().data ?? BLANK_PROFILE_FIELDS;
}

/** Until then the navigator has only the wizard, the import and the settings. */
export function useIsSetupFinished(): boolean {
  return useProfileFields().setupStep === null;
}

/** Every method queues its edit. The first edit of a new account also creates the blank profile. */
export interface ProfileEditor {
  /** Pass only the changed fields. The entries of a map are merged into the stored ones. */
  saveFields(fields: Partial<ProfileFields>, draft?: FormDraft): Promise<void>;
  /** For fields that the candidate did not type, such as `setupStep`: not counted as a waiting change. */
  saveBackgroundFields(fields: Partial<ProfileFields>): Promise<void>;
  saveEntry<Section extends EntrySection>(
    section: Section,
    entry: Profile[Section][string],
    draft?: FormDraft,
  ): Promise<void>;
  deleteEntry(section: EntrySection, entryId: string): Promise<void>;
}

function createProfileEditor(account: Account, isProfileMissing: boolean): ProfileEditor {
  const { uid, queue } = account;
  const path = getProfilePath(uid);
  const mergeWrite = { type: 'merge' as const, path, timestampFields: ['updatedAt'] };

  async function enqueueProfileEdit(edit: NewEdit, draft?: FormDraft): Promise<void> {
    if (isProfileMissing) {
      const fields = { ...BLANK_PROFILE_FIELDS, userId: uid };
      void queue.enqueue({
        writes: [{ type: 'create', path, fields, timestampFields: ['createdAt', 'updatedAt'] }],
        refusalNotice: null,
      });
    }
    await queue.enqueue(attachDraft(uid, edit, draft));
  }

  function buildRefusalNotice(section: EntrySection | 'profile'): NewEdit['refusalNotice'] {
    return {
      title: `A change to your ${section} wasn't saved`,
      reason: 'It goes over a limit or conflicts with a change from another device.',
    };
  }

  return {
    async saveFields(fields, draft) {
      if (Object.keys(fields).length > 0) {
        const edit = { refusalNotice: buildRefusalNotice('profile'), writes: [{ ...mergeWrite, fields }] };
        await enqueueProfileEdit(edit, draft);
      } else if (draft) {
        await deleteDraft(account, draft.key);
      }
    },
    saveBackgroundFields: (fields) => enqueueProfileEdit({ refusalNotice: null, writes: [{ ...mergeWrite, fields }] }),
    saveEntry: (section, entry, draft) =>
      enqueueProfileEdit(
        {
          refusalNotice: buildRefusalNotice(section),
          writes: [{ ...mergeWrite, fields: { [section]: { [entry.id]: entry } } }],
        },
        draft,
      ),
    deleteEntry: (section, entryId) =>
      enqueueProfileEdit({
        refusalNotice: buildRefusalNotice(section),
        writes: [{ ...mergeWrite, fields: {}, deletedEntry: { mapField: section, id: entryId } }],
      }),
  };
}

export function useProfileEditor(): ProfileEditor {
  const account = useAccount();
  const isProfileMissing = useProfile().data === null;
  return useMemo(() => createProfileEditor(account, isProfileMissing), [account, isProfileMissing]);
}

function writesAnyKey(write: DocumentWrite, keys: string[]): boolean {
  if (write.type === 'delete') return false;
  const entryIds = ENTRY_SECTIONS.flatMap((section) => Object.keys(write.fields[section] ?? {}));
  return [...Object.keys(write.fields), ...entryIds].some((key) => keys.includes(key));
}

/** Whether a change to one of `keys` has not reached the server yet. A key is a field name or an entry id. */
export function useIsProfileChangePending(keys: string[]): boolean {
  const path = getProfilePath(useAccount().uid);
  return useEditQueueState(({ pendingEdits }) =>
    pendingEdits
      .filter((edit) => edit.refusalNotice !== null)
      .some((edit) => edit.writes.some((write) => write.path === path && writesAnyKey(write, keys))),
  );
}
