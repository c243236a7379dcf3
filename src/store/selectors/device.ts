import { createSelector } from '@reduxjs/toolkit';
import { getCenterDay, type Instant } from '../../../domain/time';
import type { RootState } from '../rootState';

export function selectNow({ clock }: RootState): Instant {
  return clock.deviceTime + clock.offsetMs;
}

export const selectToday = createSelector([selectNow], getCenterDay);

/** Offline means no network, or a server that does not answer. */
export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.hasNetwork || connection.hasAnswerTimedOut;
}
