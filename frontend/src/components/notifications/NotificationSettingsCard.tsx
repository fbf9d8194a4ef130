import type { NotificationCategory } from '@rolelight/domain';
import type { ReactElement } from 'react';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  useNotificationSettings,
  useSaveNotificationSetting,
} from '../../data/notifications/settings';
import { NOTIFICATION_CATEGORY_NAMES } from '../../services/notifications/categoryNames';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

const CATEGORY_ROWS: { category: NotificationCategory; description: string }[] = [
  { category: 'interviewReminders', description: '24 hours, 1 hour and 10 minutes before' },
  { category: 'slotUpdates', description: 'When a time is proposed or cancelled' },
  { category: 'applicationUpdates', description: 'Shortlists, offers and decisions' },
  { category: 'feedbackUpdates', description: 'When an interviewer publishes it' },
];

export function NotificationSettingsCard(): ReactElement {
  const savedSettings = useNotificationSettings();
  const saveSetting = useSaveNotificationSetting();
  const settings = savedSettings ?? DEFAULT_NOTIFICATION_SETTINGS;

  return (
    <Card>
      <SectionLabel>Notifications</SectionLabel>
      <NotificationPermissionBanner />
      {CATEGORY_ROWS.map(({ category, description }) => (
        <SwitchRow
          key={category}
          title={NOTIFICATION_CATEGORY_NAMES[category]}
          subtitle={description}
          value={settings[category]}
          disabled={!savedSettings}
          onValueChange={(isEnabled) => saveSetting(category, isEnabled)}
        />
      ))}
      <Divider />
      <SwitchRow
        title="Show company names"
        subtitle="In notifications and calendar entries, where others may see them"
        value={settings.showsCompanyNames}
        disabled={!savedSettings}
        onValueChange={(isEnabled) => saveSetting('showsCompanyNames', isEnabled)}
      />
    </Card>
  );
}
