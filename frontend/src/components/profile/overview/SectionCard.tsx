import { useNavigation } from '@react-navigation/native';
import type { SetupStep } from '@rolelight/domain';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { SECTIONS } from '../sections';

export function SectionCard({ section, children }: { section: SetupStep; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { label } = SECTIONS[section];
  const openEditor = (): void => navigation.navigate('EditProfileSection', { section });
  return (
    <Card>
      <SectionLabel action={{ icon: 'create-outline', label: `Edit ${label.toLowerCase()}`, onPress: openEditor }}>
        {label}
      </SectionLabel>
      {children}
    </Card>
  );
}
