import { isReviewEditable } from '../../../domain/review/review';
import { RatingPage } from '../../components/review/RatingPage';
import { ReviewCard } from '../../components/review/ReviewCard';
import { Callout, EmptyMessage, Page } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectNow } from '../../store/selectors/device';
import { selectIsFamilyOwner } from '../../store/selectors/family';
import { selectReview } from '../../store/selectors/review';

export function RateVisitScreen({ route }: ScreenProps<'RateVisit'>) {
  const { bookingId } = route.params;
  const { t } = useLocalization();
  const visit = useAppSelector(state =>
    state.activity.bookings?.find(({ id, status }) => id === bookingId && status === 'attended'),
  );
  const review = useAppSelector(state => selectReview(state, bookingId));
  const isEditable = useAppSelector(
    state => selectIsFamilyOwner(state) && (!review || isReviewEditable(review, selectNow(state))),
  );

  if (visit && isEditable) return <RatingPage visit={visit} review={review} />;
  return (
    <Page title={t('review.yourReview')}>
      {review ? (
        <>
          <ReviewCard review={review} />
          <Callout tone="info" text={t('review.noLongerEditable')} />
        </>
      ) : (
        <EmptyMessage icon="star-off-outline" title={t('review.notRatable')} />
      )}
    </Page>
  );
}
