import { canWithdrawApplication, type Application } from '@rolelight/domain';
import { useState, type ReactElement } from 'react';
import { useApplicationActions } from '../../data/applications';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function WithdrawButton({ application }: { application: Application }): ReactElement {
  const { withdrawApplication } = useApplicationActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const canWithdraw = canWithdrawApplication(application);

  function confirmWithdrawal(): void {
    setIsConfirming(false);
    void withdrawApplication(application);
  }

  return (
    <>
      {canWithdraw && (
        <Button
          label="Withdraw application"
          variant="dangerGhost"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming && canWithdraw}
        title="Withdraw this application?"
        message={`This is permanent. You can't apply for ${application.jobTitle} at ${application.companyName} again.`}
        confirmLabel="Withdraw"
        cancelLabel="Keep application"
        isDestructive
        onConfirm={confirmWithdrawal}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
