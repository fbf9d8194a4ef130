import { useState, type ReactElement } from 'react';
import { NotificationSettingsCard } from '../../components/notifications/NotificationSettingsCard';
import { DownloadDataRow } from '../../components/resume/DownloadDataRow';
import { SignOutSheet } from '../../components/sync/SignOutSheet';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useIsSetupFinished } from '../../data/profile';
import { useSignInEmail } from '../../data/session/auth';
import type { StackScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { appInfo } = useServices();
  const isSetupFinished = useIsSetupFinished();
  const email = useSignInEmail();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <NotificationSettingsCard />
      {isSetupFinished && (
        <Card>
          <SectionLabel>Interviews</SectionLabel>
          <ListRow
            icon="videocam-outline"
            title="Test my setup"
            subtitle="Check your camera and microphone"
            onPress={() => navigation.navigate('DeviceCheck')}
          />
        </Card>
      )}
      <Card>
        <SectionLabel>Privacy</SectionLabel>
        <ListRow
          icon="eye-outline"
          title="Who can see my profile"
          onPress={() => navigation.navigate('ProfileVisibility')}
        />
        <Divider />
        <ListRow
          icon="shield-checkmark-outline"
          title="What we keep about you"
          onPress={() => navigation.navigate('DataPolicy')}
        />
        <Divider />
        <DownloadDataRow />
      </Card>
      <Card>
        <SectionLabel>Account</SectionLabel>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={email ?? undefined}
          aria-label="Sign out"
          onPress={() => setIsSignOutVisible(true)}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        Rolelight version {appInfo.version}
      </Text>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
