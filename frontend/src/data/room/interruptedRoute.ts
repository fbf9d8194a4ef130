import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@rolelight/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';

const STORAGE_KEY = 'interruptedRoomRoute';
const MAX_ROUTE_AGE_MS = 15 * MINUTE_MS;

/** `interviewId` is null for "Test my setup". */
const interruptedRouteSchema = z.object({ interviewId: z.string().nullable(), savedAt: z.number() });

/** iOS terminates the app when the camera or microphone permission changes, so the route is stored first. */
export function useOpenDeviceSettings(interviewId: string | null): () => void {
  const { storage } = useAccount();
  const { openSystemSettings, getCurrentTime, crashReporter } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void storage.remove([STORAGE_KEY]);
    });
    return () => subscription.remove();
  }, [storage]);

  return () => {
    storage
      .write(STORAGE_KEY, { interviewId, savedAt: getCurrentTime() })
      .then(() => openSystemSettings())
      .catch((error: unknown) => crashReporter.reportError(error));
  };
}

/** Reopens the screen from which the candidate went to the system settings, if the app was terminated meanwhile. */
export function useRestoreRoomRoute(): void {
  const navigation = useNavigation();
  const { storage } = useAccount();
  const { getCurrentTime } = useServices();

  useEffect(() => {
    const route = storage.read(STORAGE_KEY, interruptedRouteSchema);
    if (!route) return;
    void storage.remove([STORAGE_KEY]);
    if (getCurrentTime() - route.savedAt > MAX_ROUTE_AGE_MS) return;
    if (route.interviewId === null) {
      navigation.navigate('DeviceCheck');
    } else {
      navigation.navigate('InterviewRoom', { interviewId: route.interviewId });
    }
  }, [getCurrentTime, navigation, storage]);
}
