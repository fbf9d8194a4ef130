import { useNavigation } from '@react-navigation/native';
import { isApplicationActive, SECOND_MS } from '@rolelight/domain';
import { useEffect } from 'react';
import { z } from 'zod';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useApplicationProgress } from '../../data/applicationProgress';
import { useApplications } from '../../data/applications';
import { useStoredValue } from '../../data/core/useStoredValue';
import { useNotificationPermission } from '../../data/notifications/permission';
import { useNotificationSettings } from '../../data/notifications/settings';
import { syncNotifications } from '../../data/notifications/syncNotifications';
import { useServerClock } from '../../data/serverClock';

// One company action arrives as several snapshots, which must be evaluated together.
const SYNC_DEBOUNCE_MS = SECOND_MS;

function useNotificationSync(): void {
  const services = useServices();
  const { uid } = useAccount();
  const { data: progressList } = useApplicationProgress();
  const settings = useNotificationSettings();
  const { permission } = useNotificationPermission();
  const getServerTime = useServerClock();

  useEffect(() => {
    if (!progressList || !settings || !permission) return;
    const input = { uid, progressList, settings, getServerTime };
    const timer = setTimeout(() => void syncNotifications(services, input), SYNC_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [services, uid, progressList, settings, permission, getServerTime]);
}

/** Prompts once, as soon as the candidate has an application that a company can answer. */
function useFirstPermissionRequest(): void {
  const hasActiveApplication = useApplications().data?.some(isApplicationActive);
  const { permission, requestPermission } = useNotificationPermission();
  const [wasRequested, setWasRequested] = useStoredValue('wasNotificationPermissionRequested', z.boolean(), false);

  useEffect(() => {
    if (!hasActiveApplication || permission !== 'requestable' || wasRequested) return;
    void setWasRequested(true);
    requestPermission();
  }, [hasActiveApplication, permission, requestPermission, wasRequested, setWasRequested]);
}

function useTapNavigation(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.subscribeToTaps(({ type, id }) => {
        if (type === 'application') navigation.navigate('ApplicationDetail', { applicationId: id });
        if (type === 'interview') navigation.navigate('InterviewDetail', { interviewId: id });
        if (type === 'feedback') navigation.navigate('FeedbackDetail', { feedbackId: id });
      }),
    [notifier, navigation],
  );
}

/** Mount once the navigator has the signed-in routes, because the tap that launched the app navigates on mount. */
export function NotificationCoordinator(): null {
  useNotificationSync();
  useFirstPermissionRequest();
  useTapNavigation();
  return null;
}
