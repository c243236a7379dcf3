import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../hooks/useLocalization';
import { SmsReminderRow } from '../notice/SmsReminderRow';
import { ListGroup, ListRow } from '../ui';

export function FamilyMenu() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('more.family')}>
      <ListRow
        icon="calendar-check-outline"
        title={t('booking.myBookings')}
        onPress={() => navigation.navigate('Bookings')}
      />
      <ListRow
        icon="receipt-text-outline"
        title={t('more.payments')}
        onPress={() => navigation.navigate('PaymentHistory')}
      />
      <ListRow
        icon="bell-outline"
        title={t('notice.title')}
        onPress={() => navigation.navigate('Notices')}
      />
      <ListRow
        icon="calendar-sync-outline"
        title={t('more.calendar')}
        onPress={() => navigation.navigate('CalendarLink')}
      />
      <SmsReminderRow />
    </ListGroup>
  );
}
