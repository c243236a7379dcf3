import { omit } from 'es-toolkit';
import type { Instant } from '../../domain/time';
import type { Notifier, ReminderText } from '../../src/services/notifier';

const STORAGE_KEY = 'dev:notifier';

interface NotifierState {
  permissionRequestCount: number;
  reminders: Record<string, ReminderText & { at: Instant }>;
}

export function readNotifierState(): NotifierState {
  const json = localStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as NotifierState) : { permissionRequestCount: 0, reminders: {} };
}

function updateState(changes: Partial<NotifierState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readNotifierState(), ...changes }));
}

/** Records what a phone would show, for the dev panel and the tests. */
export const browserNotifier: Notifier = {
  async requestPermission() {
    updateState({ permissionRequestCount: readNotifierState().permissionRequestCount + 1 });
    return true;
  },
  async scheduleReminder(bookingId, at, text) {
    updateState({ reminders: { ...readNotifierState().reminders, [bookingId]: { ...text, at } } });
  },
  async cancel(bookingId) {
    updateState({ reminders: omit(readNotifierState().reminders, [bookingId]) });
  },
};
