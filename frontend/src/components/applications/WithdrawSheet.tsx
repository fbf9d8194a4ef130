import type { Application } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useApplicationActions } from '../../data/applications';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface WithdrawSheetProps {
  application: Application;
  isVisible: boolean;
  onClose: () => void;
}

export function WithdrawSheet({ application, isVisible, onClose }: WithdrawSheetProps): ReactElement {
  const { withdrawApplication } = useApplicationActions();

  function confirmWithdrawal(): void {
    onClose();
    void withdrawApplication(application);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Withdraw this application?"
      message={`This is permanent. You can't apply for ${application.jobTitle} at ${application.companyName} again.`}
      confirmLabel="Withdraw"
      cancelLabel="Keep application"
      isDestructive
      onConfirm={confirmWithdrawal}
      onClose={onClose}
    />
  );
}
