import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { getCenterDay } from '../../../domain/time';
import { BookingCard } from '../../components/booking/BookingCard';
import { FindClassButton } from '../../components/booking/FindClassButton';
import { SeriesCard } from '../../components/booking/SeriesCard';
import { WaitlistSection } from '../../components/booking/WaitlistSection';
import { SiblingSwitcher } from '../../components/family/ChildChips';
import {
  Callout,
  Column,
  EmptyMessage,
  FailureMessage,
  ItemList,
  LoadingState,
  Page,
  Section,
  SegmentedControl,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectChildRecords,
  selectUpcomingBookings,
} from '../../store/selectors/booking';
import { selectIsCarer } from '../../store/selectors/role';
import { selectFamilySeries } from '../../store/selectors/series';

export function BookingsScreen({ navigation, route }: ScreenProps<'Bookings'>) {
  const childId = route.params?.childId;
  const { t, formatDay } = useLocalization();
  const refresh = useRefresh();
  const [chosenView, setChosenView] = useState<'days' | 'series'>('days');
  const isLoaded = useAppSelector(state => selectChildRecords(state) !== null);
  const isCarer = useAppSelector(selectIsCarer);
  const isOfChild = (item: { childId: string }) =>
    !childId || item.childId === childId;
  const bookings = useAppSelector(selectUpcomingBookings).filter(isOfChild);
  const seriesList = useAppSelector(selectFamilySeries).filter(isOfChild);
  const view = seriesList.length > 0 ? chosenView : 'days';
  const days = Object.entries(
    groupBy(bookings, booking => getCenterDay(booking.start)),
  ).map(([id, dayBookings]) => ({ id, dayBookings }));

  const header = (
    <Column gap="sm">
      <FailureMessage failure={refresh.failure} />
      <SiblingSwitcher
        selectedId={childId}
        onPress={id =>
          navigation.setParams({ childId: id === childId ? undefined : id })
        }
      />
      {seriesList.length > 0 && (
        <SegmentedControl
          label={t('booking.myBookings')}
          options={[
            { value: 'days', label: t('booking.byDay') },
            { value: 'series', label: t('booking.everyWeek') },
          ]}
          value={view}
          onChange={setChosenView}
        />
      )}
      {bookings.some(
        booking => booking.needsRenewal && booking.source === 'app',
      ) && (
        <Callout
          tone="warning"
          text={`${t('booking.someNeedRenewal')} ${t('booking.renewalRule')}`}
        />
      )}
      {view === 'days' && <WaitlistSection childId={childId} />}
    </Column>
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
    <Page title={t('booking.myBookings')} isScrollable={false}>
      {view === 'series' ? (
        <ItemList
          data={seriesList}
          refresh={refresh}
          ListHeaderComponent={header}
          renderItem={({ item }) => <SeriesCard series={item} />}
        />
      ) : (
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
      )}
    </Page>
  );
}
