import { HOUR_MS, type Instant } from '../time';

const FREE_CANCELLATION_LEAD_MS = 3 * HOUR_MS;

/** Returns the last instant at which a class that begins at `start` can be cancelled free. */
export function getFreeCancellationDeadline(start: Instant): Instant {
  return start - FREE_CANCELLATION_LEAD_MS;
}

export function isLateCancellation(start: Instant, now: Instant): boolean {
  return now > getFreeCancellationDeadline(start);
}
