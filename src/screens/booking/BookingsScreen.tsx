import { useState } from 'react';
import { BookingsByDay } from '../../components/booking/BookingsByDay';
import { SeriesCard } from '../../components/booking/SeriesCard';
import { WaitlistCard } from '../../components/booking/WaitlistCard';
import { SiblingSwitcher } from '../../components/family/ChildChips';
import {
  Callout,
  Column,
  FailureMessage,
  ItemList,
  Page,
  SegmentedControl,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { selectIsCarer } from '../../store/selectors/role';
import { selectFamilySeries } from '../../store/selectors/series';

const VIEWS = ['byDay', 'everyWeek', 'waitlist'] as const;

export function BookingsScreen({ navigation, route }: ScreenProps<'Bookings'>) {
  const childId = route.params?.childId;
  const { t } = useLocalization();
  const refresh = useRefresh();
  const [chosenView, setChosenView] = useState<(typeof VIEWS)[number]>('byDay');
  const isCarer = useAppSelector(selectIsCarer);
  const isOfChild = (item: { childId: string }) => !childId || item.childId === childId;
  const bookings = useAppSelector(selectUpcomingBookings).filter(isOfChild);
  const seriesList = useAppSelector(selectFamilySeries).filter(isOfChild);
  const waitlistEntries =
    useAppSelector(state => state.booking.waitlistEntries)?.filter(isOfChild) ?? [];

  const isOffered = {
    byDay: true,
    everyWeek: seriesList.length > 0,
    waitlist: waitlistEntries.length > 0,
  };
  const views = VIEWS.filter(candidate => isOffered[candidate]);
  const view = isOffered[chosenView] ? chosenView : 'byDay';
  const needsRenewal = bookings.some(booking => booking.needsRenewal && booking.source === 'app');

  const header = (
    <Column gap="sm">
      <FailureMessage failure={refresh.failure} />
      <SiblingSwitcher
        selectedId={childId}
        onPress={id => navigation.setParams({ childId: id === childId ? undefined : id })}
      />
      {views.length > 1 && (
        <SegmentedControl
          label={t('booking.myBookings')}
          options={views.map(value => ({ value, label: t(`booking.${value}`) }))}
          value={view}
          onChange={setChosenView}
        />
      )}
      {needsRenewal && (
        <Callout
          tone="warning"
          text={`${t('booking.someNeedRenewal')} ${t('booking.renewalRule')}`}
        />
      )}
    </Column>
  );

  return (
    <Page title={t(isCarer ? 'more.classes' : 'booking.myBookings')} isScrollable={false}>
      {view === 'byDay' && (
        <BookingsByDay bookings={bookings} childId={childId} header={header} refresh={refresh} />
      )}
      {view === 'everyWeek' && (
        <ItemList
          data={seriesList}
          refresh={refresh}
          ListHeaderComponent={header}
          renderItem={({ item }) => <SeriesCard series={item} />}
        />
      )}
      {view === 'waitlist' && (
        <ItemList
          data={waitlistEntries}
          refresh={refresh}
          ListHeaderComponent={header}
          renderItem={({ item }) => <WaitlistCard entry={item} />}
        />
      )}
    </Page>
  );
}
