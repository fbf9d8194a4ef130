export * from './alerts';
export * from './notificationTarget';
export * from './reminders';
