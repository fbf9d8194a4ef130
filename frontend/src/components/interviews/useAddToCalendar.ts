import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { useNotificationSettings } from '../../data/notifications/settings';
import { formatCalendarEvent, type InterviewBooking } from '../../formatting/calendarEvent';
import type { CalendarResult } from '../../services/calendar/types';
import { useToast } from '../ui/ToastProvider';

export function useAddToCalendar(): UseMutationResult<CalendarResult, Error, InterviewBooking> {
  const { calendar, crashReporter, openSystemSettings } = useServices();
  const { showToast } = useToast();
  const showsCompanyNames = useNotificationSettings()?.showsCompanyNames ?? false;

  return useMutation({
    mutationFn: (booking) => calendar.addEvent(formatCalendarEvent(booking, showsCompanyNames)),
    onSuccess(result) {
      if (result === 'saved') showToast({ message: 'Added to your calendar' });
      if (result === 'permission-denied') {
        const action = { label: 'Open settings', onPress: openSystemSettings };
        showToast({ tone: 'danger', message: 'Allow calendar access to add this interview.', action });
      }
    },
    onError(error) {
      crashReporter.reportError(error);
      showToast({ tone: 'danger', message: "Couldn't open a calendar app on this phone." });
    },
  });
}
