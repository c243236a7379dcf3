import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectVisitToRate } from '../../store/selectors/review';
import { tones } from '../../theme';
import { Banner, IconDisc } from '../ui';

export function RatingPrompt() {
  const { t, formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const visit = useAppSelector(selectVisitToRate);
  if (!visit) return null;
  return (
    <Banner
      leading={<IconDisc name="star" size={34} colorSet={tones.warning} />}
      title={t('review.prompt')}
      subtitle={`${visit.title} · ${formatDayAndTime(visit.start)}`}
      onPress={() => navigation.navigate('RateVisit', { bookingId: visit.id })}
    />
  );
}
