import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { useSession } from '../../contexts/SessionContext';
import { DeletionFormScreen } from './DeletionFormScreen';

/** Replaces the whole app for an account whose deletion started and did not finish. */
export function FinishDeletionScreen(): ReactElement {
  const { signOut } = useSession();
  return (
    <DeletionFormScreen
      title="Finish deleting your account"
      submitLabel="Finish deleting"
      headerRight={<IconButton icon="log-out-outline" label="Sign out" color="onHeader" onPress={signOut} />}
    >
      <Banner
        tone="warning"
        title="The deletion didn't finish"
        message="Some of your data may already be gone, so this account can't be used any more. Confirm again to remove the rest."
      />
    </DeletionFormScreen>
  );
}
