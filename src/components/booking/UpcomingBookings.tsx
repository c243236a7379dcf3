import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { Button, Card, Section, Text } from '../ui';
import { BookingCard } from './BookingCard';
import { FindClassButton } from './FindClassButton';

const PREVIEW_COUNT = 2;

export function UpcomingBookings({ childId }: { childId: string }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const bookings = useAppSelector(selectUpcomingBookings).filter(
    booking => booking.childId === childId,
  );

  return (
    <Section title={t('booking.upcoming')}>
      {bookings.length === 0 && (
        <Card>
          <Text isMuted>{t('booking.noneUpcoming')}</Text>
          <FindClassButton childId={childId} />
        </Card>
      )}
      {bookings.slice(0, PREVIEW_COUNT).map(booking => (
        <BookingCard key={booking.id} booking={booking} showsDay />
      ))}
      {bookings.length > PREVIEW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={t('booking.showAll', { total: bookings.length })}
          onPress={() => navigation.navigate('Bookings', { childId })}
        />
      )}
    </Section>
  );
}
