import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { selectChildren, selectIsFamilyOwner } from '../../store/selectors/family';
import { AnimalAvatar } from '../family/AnimalAvatar';
import { Banner, IconDisc } from '../ui';

/** The family's next class or, for a family without children, its first step. */
export function NextClassBanner() {
  const { t, formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const needsChild = useAppSelector(
    state => selectIsFamilyOwner(state) && selectChildren(state)?.length === 0,
  );
  const booking = useAppSelector(state => selectUpcomingBookings(state)[0]);

  if (needsChild) {
    return (
      <Banner
        leading={<IconDisc name="teddy-bear" size={34} />}
        title={t('family.emptyTitle')}
        subtitle={t('family.emptyHint')}
        onPress={() => navigation.navigate('ChildForm')}
      />
    );
  }
  if (!booking) return null;
  return (
    <Banner
      leading={<AnimalAvatar appearance={booking.child} size={34} />}
      title={t('booking.next', { time: formatDayAndTime(booking.start) })}
      subtitle={`${booking.child.name} · ${booking.title}`}
      onPress={() => navigation.navigate('Bookings')}
    />
  );
}
