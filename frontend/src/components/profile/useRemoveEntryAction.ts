import type { Profile } from '@rolelight/domain';
import { useAccount } from '../../contexts/AccountContext';
import { deleteDraft } from '../../data/drafts';
import { useProfileEditor } from '../../data/profile';
import type { EntrySection } from '../../data/profile';
import type { ButtonAction } from '../ui/Button';
import { useToast } from '../ui/ToastProvider';
import { buildEntryDraftKey } from './useEntrySheet';

const REMOVAL_MESSAGES: Record<EntrySection, string> = {
  skills: 'Skill removed',
  experience: 'Role removed',
  education: 'Education removed',
};

/** Returns a Remove button that offers Undo, or undefined while `entry` is not saved. */
export function useRemoveEntryAction<Section extends EntrySection>(
  section: Section,
  entry: Profile[Section][string] | undefined,
  onRemoved: () => void,
): ButtonAction | undefined {
  const account = useAccount();
  const editor = useProfileEditor();
  const { showToast } = useToast();
  if (!entry) return undefined;
  return {
    label: 'Remove',
    onPress() {
      onRemoved();
      void editor.deleteEntry(section, entry.id);
      void deleteDraft(account, buildEntryDraftKey(section, entry.id));
      showToast({
        message: REMOVAL_MESSAGES[section],
        action: { label: 'Undo', onPress: () => editor.saveEntry(section, entry) },
      });
    },
  };
}
