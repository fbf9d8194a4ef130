import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { SignOutSheet } from '../sync/SignOutSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

/** Lets a candidate leave, or delete the account, without finishing the wizard. */
export function WizardAccountLinks(): ReactElement {
  const navigation = useNavigation();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <>
      <Row wrap justify="space-evenly">
        <Button
          variant="ghost"
          size="compact"
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <Button
          variant="ghost"
          size="compact"
          icon="log-out-outline"
          label="Sign out"
          onPress={() => setIsSignOutVisible(true)}
        />
      </Row>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </>
  );
}
