import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../ui';

/** Opens the schedule, filtered by the child if there is one. */
export function FindClassButton({ childId }: { childId: string | undefined }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      isCompact
      icon="magnify"
      label={t('booking.findClass')}
      onPress={() =>
        navigation.navigate('ScheduleTab', { screen: 'Schedule', params: { childId }, pop: true })
      }
    />
  );
}
