import { HOUR_MS, MINUTE_MS } from '../../domain/time';

/** The emulator has no scheduler without Pub/Sub, so the dev server fires these itself. */
export const SCHEDULED_FUNCTIONS = [
  { name: 'syncCrmPeriodically', intervalMs: MINUTE_MS },
  { name: 'sendReminders', intervalMs: MINUTE_MS },
  { name: 'retryClickReversals', intervalMs: 10 * MINUTE_MS },
  { name: 'auditCrmNightly', intervalMs: HOUR_MS },
] as const;

export const DESK_ACTION_LABELS = {
  attend: 'Mark attended',
  move: 'Move the class by an hour',
  cancel: 'Cancel the class',
};

export type DeskAction = keyof typeof DESK_ACTION_LABELS;
