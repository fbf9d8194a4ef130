export { createCalendarServices as createPhoneCalendarServices } from '@rolelight/frontend/src/services/calendar/createCalendarServices';
