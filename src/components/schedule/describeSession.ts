import type { ClassSession } from '../../../domain/schedule/session';
import type { Localization } from '../../hooks/useLocalization';
import type { FamilyChild } from '../../store/selectors/family';
import { describePlaces } from './describePlaces';

/** Returns what a screen reader says for a class in the schedule. */
export function describeSession(
  session: ClassSession,
  bookedChildren: readonly FamilyChild[] | undefined,
  { t, formatTimeRange, formatAgeRange }: Localization,
): string {
  const booked =
    bookedChildren?.map(({ name }) => t('schedule.childIsBooked', { name })) ??
    [];
  const places = describePlaces(session, t).label;
  return [
    session.title,
    formatTimeRange(session),
    session.teacherName,
    formatAgeRange(session),
    places,
    ...booked,
  ].join(', ');
}
