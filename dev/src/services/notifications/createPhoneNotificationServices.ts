export { createNotificationServices as createPhoneNotificationServices } from '@rolelight/frontend/src/services/notifications/createNotificationServices';
