import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { getCenterDay } from '../../../domain/time';
import type { Action } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectChildRecords, type FamilyBooking } from '../../store/selectors/booking';
import { selectIsCarer } from '../../store/selectors/role';
import { EmptyMessage, ItemList, LoadingState, Section } from '../ui';
import { BookingCard } from './BookingCard';
import { FindClassButton } from './FindClassButton';

interface Props {
  bookings: readonly FamilyBooking[];
  /** The child that `bookings` are filtered by, if any. */
  childId: string | undefined;
  header: ReactElement;
  refresh: Action;
}

export function BookingsByDay({ bookings, childId, header, refresh }: Props) {
  const { t, formatDay } = useLocalization();
  const isLoaded = useAppSelector(state => selectChildRecords(state) !== null);
  const isCarer = useAppSelector(selectIsCarer);
  const days = Object.entries(groupBy(bookings, booking => getCenterDay(booking.start))).map(
    ([id, dayBookings]) => ({ id, dayBookings }),
  );

  const emptyContent = isLoaded ? (
    <EmptyMessage
      icon="calendar-heart"
      title={t('booking.noneUpcoming')}
      hint={t('booking.emptyHint')}
    >
      {!isCarer && <FindClassButton childId={childId} />}
    </EmptyMessage>
  ) : (
    <LoadingState rowHeight={150} />
  );
  return (
    <ItemList
      data={days}
      refresh={refresh}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      renderItem={({ item }) => (
        <Section title={formatDay(item.id)}>
          {item.dayBookings.map(booking => (
            <BookingCard key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
    />
  );
}
