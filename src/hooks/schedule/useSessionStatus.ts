import { shallowEqual } from 'react-redux';
import type { ClassSession } from '../../../domain/schedule/session';
import { selectBookedChildrenBySession } from '../../store/selectors/booking';
import { useAppSelector } from '../useAppSelector';
import { useLocalization } from '../useLocalization';
import { usePlacesLabel } from './usePlacesLabel';

/** What the schedule shows about a class besides its own fields, and what a screen reader says for it. */
export function useSessionStatus(session: ClassSession) {
  const { t, formatTimeRange, formatAgeRange } = useLocalization();
  const places = usePlacesLabel(session);
  const bookedChildren = useAppSelector(
    state => selectBookedChildrenBySession(state)[session.id],
    shallowEqual,
  );

  const facts = [
    session.title,
    formatTimeRange(session),
    session.teacherName,
    formatAgeRange(session),
    places.label,
  ];
  const bookings = bookedChildren?.map(({ name }) => t('schedule.childIsBooked', { name })) ?? [];
  return { places, bookedChildren, spokenLabel: [...facts, ...bookings].join(', ') };
}
