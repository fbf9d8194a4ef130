import { BLANK_PROFILE_FIELDS, profileSchema } from '@rolelight/domain';
import type { Profile, ProfileFields } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { defineDocumentResource } from './core/resource';
import { useResource } from './core/useResource';
import { attachDraft } from './drafts';
import type { FormDraft, NewEdit } from './queue/edit';
import type { Account } from './session/account';

export type EntrySection = 'skills' | 'experience' | 'education';

const getProfilePath = (uid: string): string => `profiles/${uid}`;

export const profileResource = defineDocumentResource({
  key: 'profile',
  schema: profileSchema,
  getPath: getProfilePath,
});

/** `data` is null only when the server confirmed that there is no profile. */
export function useProfile(): UseQueryResult<Profile | null> {
  return useResource(profileResource);
}

/** Every method queues its edit. The first edit of a new account also creates the blank profile. */
export interface ProfileEditor {
  /** Pass only the changed fields. `subjectId` is `profile`. */
  saveFields(fields: Partial<ProfileFields>, draft?: FormDraft): Promise<void>;
  /** For fields that the candidate did not type, such as `setupStep`: not counted as a waiting change. */
  saveBackgroundFields(fields: Partial<ProfileFields>): Promise<void>;
  /** `subjectId` is the entry's id. */
  saveEntry<Section extends EntrySection>(
    section: Section,
    entry: Profile[Section][string],
    draft?: FormDraft,
  ): Promise<void>;
  deleteEntry(section: EntrySection, entryId: string): Promise<void>;
}

function createProfileEditor({ uid, queue }: Account, isProfileMissing: boolean): ProfileEditor {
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
    saveFields: (fields, draft) =>
      enqueueProfileEdit(
        { subjectId: 'profile', refusalNotice: buildRefusalNotice('profile'), writes: [{ ...mergeWrite, fields }] },
        draft,
      ),
    saveBackgroundFields: (fields) => enqueueProfileEdit({ refusalNotice: null, writes: [{ ...mergeWrite, fields }] }),
    saveEntry: (section, entry, draft) =>
      enqueueProfileEdit(
        {
          subjectId: entry.id,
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
