import type { Instant } from '../../domain/time';

export interface ReminderText {
  title: string;
  body: string;
}

/** Shows notifications on the phone while the app is closed. */
export interface Notifier {
  /** Resolves to whether the user allowed notifications. */
  requestPermission(): Promise<boolean>;
  /** Replaces any reminder for `bookingId`. If `at` has passed, it is shown at once. */
  scheduleReminder(bookingId: string, at: Instant, text: ReminderText): Promise<void>;
  cancel(bookingId: string): Promise<void>;
}
