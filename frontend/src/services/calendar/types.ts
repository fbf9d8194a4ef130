export interface CalendarEvent {
  title: string;
  notes: string;
  startAt: number;
  endAt: number;
  url: string;
}

/** `dismissed` also covers Android, which does not report whether the candidate saved the event. */
export type CalendarResult = 'saved' | 'dismissed' | 'permission-denied';

export interface Calendar {
  /** Opens the system's event form, filled in with `event`. */
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}

export interface CalendarServices {
  calendar: Calendar;
}
