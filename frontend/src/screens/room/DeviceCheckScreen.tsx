import type { ReactElement } from 'react';
import { DeviceCheckPanel } from '../../components/room/DeviceCheckPanel';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useVideoRoom } from '../../data/room/useVideoRoom';
import type { StackScreenProps } from '../../navigation/types';

export function DeviceCheckScreen({ navigation }: StackScreenProps<'DeviceCheck'>): ReactElement {
  const roomHandle = useVideoRoom();
  return (
    <Screen
      title="Test my setup"
      subtitle="Only you can see this"
      onBack={navigation.goBack}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <DeviceCheckPanel roomHandle={roomHandle} interviewId={null} />
    </Screen>
  );
}
