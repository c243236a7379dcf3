import { useState } from 'react';
import type { SeriesResult } from '../../../domain/booking/series';
import type { FamilyChild } from '../../store/selectors/family';
import { useNotificationPermission } from '../notice/useNotificationPermission';
import { toFailure, useAction, type Failure } from '../useAction';
import { useRefresh } from '../useRefresh';
import { useServices } from '../useServices';
import type { BookingForm } from './useBookingForm';

export type BookingOutcome = { child: FamilyChild } & (
  | { kind: 'single'; isConfirmed: boolean; needsRenewal: boolean }
  | ({ kind: 'weekly'; isConfirmed: boolean } & SeriesResult)
  | { kind: 'failed'; failure: Failure }
);

/** Books every selected child and collects one outcome for each. */
export function useBookingSubmission(sessionId: string, form: BookingForm) {
  const { backend } = useServices();
  const refresh = useRefresh();
  const askNotificationPermission = useNotificationPermission();
  const [outcomes, setOutcomes] = useState<BookingOutcome[] | null>(null);

  async function bookChild(child: FamilyChild): Promise<BookingOutcome> {
    const input = { childId: child.id, sessionId };
    try {
      return form.mode === 'single'
        ? { child, kind: 'single', ...(await backend.callFunction('bookClass', input)) }
        : {
            child,
            kind: 'weekly',
            ...(await backend.callFunction('bookSeries', { ...input, until: form.chosenUntil })),
          };
    } catch (error) {
      const failure = toFailure(error);
      if (failure.reason === 'class_full') refresh.run();
      return { child, kind: 'failed', failure };
    }
  }

  const submission = useAction(async () => {
    form.freezeSelection();
    const results = await Promise.all(form.selected.map(({ record }) => bookChild(record.child)));
    setOutcomes(results);
    if (results.some(({ kind }) => kind !== 'failed')) askNotificationPermission();
  });

  return { submission, outcomes, clearOutcomes: () => setOutcomes(null) };
}
