import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';
import type { StackScreenProps } from '../../navigation/types';
import { DELETION_FACTS, STORED_DATA_FACTS } from './dataFacts';
import { FactsCard } from './FactsCard';

function WebLinkRow({ title, url }: { title: string; url: string }): ReactElement {
  const { showToast } = useToast();
  function openLink(): void {
    Linking.openURL(url).catch(() => showToast({ message: `Couldn't open ${url}`, tone: 'danger' }));
  }
  return <ListRow role="link" title={title} accessoryIcon="open-outline" onPress={openLink} />;
}

export function DataPolicyScreen({ navigation }: StackScreenProps<'DataPolicy'>): ReactElement {
  const { appInfo } = useServices();
  return (
    <Screen title="What we keep about you" onBack={navigation.goBack}>
      <FactsCard title="While you have an account" facts={STORED_DATA_FACTS} />
      <FactsCard title="If you delete your account" facts={DELETION_FACTS} />
      <Card gap="sm">
        <WebLinkRow title="Privacy policy" url={appInfo.privacyPolicyUrl} />
        <Divider />
        <WebLinkRow title="Request deletion on the web" url={appInfo.accountDeletionUrl} />
      </Card>
    </Screen>
  );
}
