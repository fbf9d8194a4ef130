import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { NotificationPermission } from '../../services/notifications/types';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The permission is read again whenever the app returns to the foreground, for example from the system settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
} {
  const { notifier, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => notifier.getPermission() });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (nextPermission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, nextPermission),
    onError: (error) => crashReporter.reportError(error),
  });
  return { permission, requestPermission };
}
