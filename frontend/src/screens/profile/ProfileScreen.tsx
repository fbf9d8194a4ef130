import { getTotalExperienceMonths } from '@rolelight/domain';
import type { ProfileFields } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { IntroVideoSection } from '../../components/introVideo/IntroVideoSection';
import { BasicsCard } from '../../components/profile/overview/BasicsCard';
import { CareerCards } from '../../components/profile/overview/CareerCards';
import { CompletenessCard } from '../../components/profile/overview/CompletenessCard';
import { PreferencesCard } from '../../components/profile/overview/PreferencesCard';
import { ProfileAvatar } from '../../components/profile/overview/ProfileAvatar';
import { ImportProfileRow } from '../../components/resume/ImportProfileRow';
import { ShareResumeRow } from '../../components/resume/ShareResumeRow';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useServices } from '../../contexts/ServicesContext';
import { useRefresh } from '../../data/core/useConnection';
import { useProfileFields } from '../../data/profile';
import { formatExperienceMonths } from '../../formatting/jobs';
import type { TabScreenProps } from '../../navigation/types';

function formatSubtitle(profile: ProfileFields, now: number): string {
  const totalMonths = getTotalExperienceMonths(profile, now);
  const facts = totalMonths === 0 ? profile.city : `${profile.city} · ${formatExperienceMonths(totalMonths)}`;
  return `${profile.headline}\n${facts}`.trim();
}

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { getCurrentTime } = useServices();
  const refresh = useRefresh();
  const profile = useProfileFields();
  const openSettings = (): void => navigation.navigate('Settings');
  return (
    <Screen
      {...refresh}
      title={profile.fullName}
      subtitle={formatSubtitle(profile, getCurrentTime())}
      headerLeft={<ProfileAvatar fullName={profile.fullName} />}
      headerRight={<IconButton icon="settings-outline" label="Settings" color="onHeader" onPress={openSettings} />}
    >
      <CompletenessCard profile={profile} />
      <IntroVideoSection isCompact />
      <CareerCards profile={profile} />
      <PreferencesCard profile={profile} />
      <BasicsCard basics={profile} />
      <Card>
        <SectionLabel>Resume</SectionLabel>
        <ShareResumeRow profile={profile} />
        <Divider />
        <ImportProfileRow />
      </Card>
    </Screen>
  );
}
