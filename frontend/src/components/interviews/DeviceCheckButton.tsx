import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';

export function DeviceCheckButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Test my setup"
      icon="mic-outline"
      variant="ghost"
      size="compact"
      onPress={() => navigation.navigate('DeviceCheck')}
    />
  );
}
