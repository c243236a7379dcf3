import type { Instant } from '../../../domain/time';
import { defineSlice } from '../defineSlice';

interface ReminderState {
  hasAskedPermission: boolean;
  /** The reminders that the notifier holds, by booking id. Kept past sign-out until they are cancelled. */
  scheduledTimes: Record<string, Instant>;
}

export const reminderSlice = defineSlice<ReminderState>({
  name: 'reminder',
  owner: 'device',
  initialState: { hasAskedPermission: false, scheduledTimes: {} },
  savedFields: ['hasAskedPermission', 'scheduledTimes'],
});
