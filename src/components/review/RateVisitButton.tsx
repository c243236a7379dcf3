import { useNavigation } from '@react-navigation/native';
import type { Booking } from '../../../domain/booking/booking';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNeedsRating, selectReview } from '../../store/selectors/review';
import { Button, Row } from '../ui';

export function RateVisitButton({ visit }: { visit: Booking }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const needsRating = useAppSelector(state => selectNeedsRating(state, visit));
  const review = useAppSelector(state => selectReview(state, visit.id));
  if (!needsRating && !review) return null;

  const label = t(review ? 'review.yourReview' : 'review.title');
  return (
    <Row>
      <Button
        variant="secondary"
        isCompact
        icon={review ? 'star' : 'star-outline'}
        label={label}
        spokenLabel={`${label}, ${visit.title}`}
        onPress={() => navigation.navigate('RateVisit', { bookingId: visit.id })}
      />
    </Row>
  );
}
