import { xor } from 'es-toolkit';
import { useState } from 'react';
import { isSolvedByPurchase } from '../../../domain/booking/booking';
import { checkEligibility, type Eligibility } from '../../../domain/booking/eligibility';
import { getDefaultSeriesEnd, planSeries, type SeriesResult } from '../../../domain/booking/series';
import { checkWaitlistEligibility } from '../../../domain/booking/waitlist';
import type { ClassSession } from '../../../domain/schedule/session';
import type { Day, Instant } from '../../../domain/time';
import { readCache } from '../../store/defineSlice';
import type { FamilyRecord } from '../../store/selectors/booking';
import { selectNow } from '../../store/selectors/device';
import { weeklySessionsListener } from '../../store/slices/scheduleSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

export type BookingMode = 'single' | 'weekly';

export interface BookingCandidate {
  record: FamilyRecord;
  /** For the class on the screen. */
  eligibility: Eligibility;
  /** For every week. Undefined in single mode and until the weeks have loaded. */
  plan: SeriesResult | undefined;
  isBookable: boolean;
  canJoinWaitlist: boolean;
  /** Whether a package would let the child book the class or wait for it. */
  needsPackage: boolean;
}

function buildCandidate(
  record: FamilyRecord,
  session: ClassSession,
  weeks: ClassSession[] | undefined,
  now: Instant,
): BookingCandidate {
  const eligibility = checkEligibility(record, session, now);
  const isFull = eligibility.outcome === 'refused' && eligibility.reason === 'class_full';
  const ignoringCapacity = isFull ? checkWaitlistEligibility(record, session, now) : eligibility;
  const plan = weeks && planSeries(record, weeks, now);
  return {
    record,
    eligibility,
    plan,
    isBookable: plan ? plan.booked.length > 0 : eligibility.outcome === 'eligible',
    canJoinWaitlist: isFull && ignoringCapacity.outcome === 'eligible',
    needsPackage:
      ignoringCapacity.outcome === 'refused' && isSolvedByPurchase(ignoringCapacity.reason),
  };
}

/** Applies the booking rules to each child, and tracks who and what the parent has chosen. */
export function useBookingForm(
  session: ClassSession,
  records: readonly FamilyRecord[],
  preferredChildId: string | undefined,
) {
  const now = useAppSelector(selectNow);
  const [mode, setMode] = useState<BookingMode>('single');
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [chosenUntil, setUntil] = useState<Day | null>(null);

  const { id, seriesId, day } = session;
  useListener(weeklySessionsListener, mode === 'weekly' ? { id, seriesId, day } : null);
  const weeklySessions = useAppSelector(state =>
    mode === 'weekly' ? readCache(state.schedule.weeklySessions, id) : undefined,
  );

  const candidates = records.map(record => {
    const until = chosenUntil ?? getDefaultSeriesEnd(record.memberships, day);
    return buildCandidate(
      record,
      session,
      weeklySessions?.filter(week => week.day <= until),
      now,
    );
  });

  // Until the parent chooses, one child is selected, so that a class is booked with a single tap.
  const bookable = candidates.filter(candidate => candidate.isBookable);
  const defaultIds = preferredChildId
    ? [preferredChildId]
    : bookable.slice(0, 1).map(({ record }) => record.child.id);
  const selectedIds = chosenIds ?? defaultIds;
  const selected = bookable.filter(({ record }) => selectedIds.includes(record.child.id));

  return {
    mode,
    setMode,
    candidates,
    selected,
    toggleChild: (childId: string) => setChosenIds(xor(selectedIds, [childId])),
    /** Keeps the default from passing to a sibling once the selected child is booked. */
    freezeSelection: () => setChosenIds(selectedIds),
    /** Null lets each child's series run to the end of their own membership. */
    chosenUntil,
    until:
      chosenUntil ??
      getDefaultSeriesEnd(
        selected.flatMap(({ record }) => record.memberships),
        day,
      ),
    setUntil,
  };
}

export type BookingForm = ReturnType<typeof useBookingForm>;
