import { createSelector } from '@reduxjs/toolkit';
import {
  getDefaultSeriesEnd,
  getSeriesContinuationStart,
  type Series,
} from '../../../domain/booking/series';
import { addDays, getWeekday, type Day } from '../../../domain/time';
import type { RootState } from '../rootState';
import { selectChildRecords } from './booking';
import { selectToday } from './device';
import type { FamilyChild } from './family';

export interface FamilySeries extends Series {
  child: FamilyChild;
  /** The end of a renewal that has room for another week, if there is one. */
  continuableUntil: Day | undefined;
}

/** Series that are running, or that a renewal can continue. */
export const selectFamilySeries = createSelector(
  [(state: RootState) => state.booking.series, selectChildRecords, selectToday],
  (seriesList, records, today): FamilySeries[] =>
    (seriesList ?? []).flatMap(series => {
      const record = records?.find(({ child }) => child.id === series.childId);
      if (!record) return [];
      const from = getSeriesContinuationStart(series, today);
      const nextOccurrence = addDays(from, (series.weekday - getWeekday(from) + 7) % 7);
      const membershipEnd = getDefaultSeriesEnd(record.memberships, from);
      const isContinuable =
        series.status === 'active' && membershipEnd > from && membershipEnd >= nextOccurrence;
      if (series.until < today && !isContinuable) return [];
      return {
        ...series,
        child: record.child,
        continuableUntil: isContinuable ? membershipEnd : undefined,
      };
    }),
);
