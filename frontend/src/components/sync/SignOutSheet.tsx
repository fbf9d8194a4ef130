import type { ReactElement } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import { hasVideoDraft } from '../../data/introVideo/draftStore';
import { usePendingEditCount } from '../../data/queue/useEditQueue';
import { formatCount } from '../../formatting/text';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactElement {
  const { signOut } = useSession();
  const { storage } = useAccount();
  const pendingEditCount = usePendingEditCount() + (hasVideoDraft(storage) ? 1 : 0);
  const hasPendingEdits = pendingEditCount > 0;
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out?"
      message="Your data, files and reminders are removed from this phone. Your account stays as it is."
      confirmLabel={hasPendingEdits ? 'Discard changes and sign out' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive={hasPendingEdits}
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasPendingEdits && (
        <Banner
          tone="warning"
          title={`${formatCount(pendingEditCount, 'change')} not sent yet`}
          message="Signing out now loses anything unsent. Connect first to keep it."
        />
      )}
    </ConfirmSheet>
  );
}
