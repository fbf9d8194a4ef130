import { useNavigation } from '@react-navigation/native';
import { canWithdrawApplication, type Application } from '@rolelight/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { WithdrawSheet } from './WithdrawSheet';

export function ApplicationActions({ application }: { application: Application }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const canWithdraw = canWithdrawApplication(application);
  return (
    <>
      <ButtonRow>
        <Button
          label="View job"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('JobDetail', { jobId: application.jobId })}
        />
        {canWithdraw && (
          <Button
            label="Withdraw"
            aria-label="Withdraw application"
            variant="dangerGhost"
            size="compact"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      <WithdrawSheet
        application={application}
        isVisible={isConfirming && canWithdraw}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
