import { getCenterDay, type Day, type Instant } from '../../../domain/time';
import type { RootState } from '../rootState';

export function selectNow({ clock }: RootState): Instant {
  return clock.deviceTime + clock.offsetMs;
}

export function selectToday(state: RootState): Day {
  return getCenterDay(selectNow(state));
}

/** Offline means no network, or a server that does not answer. */
export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.hasNetwork || connection.hasAnswerTimedOut;
}
