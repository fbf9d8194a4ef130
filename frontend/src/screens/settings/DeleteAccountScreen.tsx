import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../navigation/types';
import { DELETION_FACTS } from './dataFacts';
import { DeletionFormScreen } from './DeletionFormScreen';
import { FactsCard } from './FactsCard';

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>): ReactElement {
  return (
    <DeletionFormScreen title="Delete account" submitLabel="Delete my account" onBack={navigation.goBack}>
      <FactsCard title="This can't be undone" facts={DELETION_FACTS} />
    </DeletionFormScreen>
  );
}
