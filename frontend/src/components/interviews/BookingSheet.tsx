import type { ReactElement } from 'react';
import type { InterviewBooking } from '../../formatting/calendarEvent';
import { formatTimeRange, formatWeekdayDate } from '../../formatting/dates';
import { ApplicationHeading } from '../applications/ApplicationHeading';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useAddToCalendar } from './useAddToCalendar';

interface BookingSheetProps {
  booking: InterviewBooking | null;
  now: number;
  onClose: () => void;
}

/** Confirms an accepted slot and offers the calendar entry. */
export function BookingSheet({ booking, now, onClose }: BookingSheetProps): ReactElement {
  const { mutate: addToCalendar } = useAddToCalendar();

  function openCalendarForm(confirmedBooking: InterviewBooking): void {
    // On iOS the sheet is a window overlay, which would cover the system's event form.
    onClose();
    addToCalendar(confirmedBooking);
  }

  const footer = booking && (
    <>
      <Button
        label="Add to calendar"
        aria-label="Add to calendar and close"
        icon="calendar-outline"
        onPress={() => openCalendarForm(booking)}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible={booking !== null} title="Interview booked" footer={footer} onClose={onClose}>
      {booking && (
        <>
          <ApplicationHeading application={booking.application} />
          <Banner
            tone="success"
            message={`${formatWeekdayDate(booking.interview.startAt, now)} · ${formatTimeRange(booking.interview)}`}
          />
          <NotificationPermissionBanner />
        </>
      )}
    </Sheet>
  );
}
