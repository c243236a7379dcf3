import { sum } from 'es-toolkit';
import { ReviewCard } from '../../components/review/ReviewCard';
import { StarSummary } from '../../components/teacher/StarSummary';
import {
  Card,
  EmptyMessage,
  ItemList,
  LoadingState,
  Page,
  ShowEarlierButton,
} from '../../components/ui';
import { useUid } from '../../hooks/auth/useUid';
import { useTeacherSummary } from '../../hooks/teacher/useTeacherSummary';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { usePaging } from '../../hooks/usePaging';
import { feedbackListener } from '../../store/slices/teacherSlice';

const PAGE_SIZE = 20;

export function FeedbackScreen() {
  const { t } = useLocalization();
  const uid = useUid();
  const paging = usePaging(PAGE_SIZE);
  const { teacherStars = [], lessonStars = [] } = useTeacherSummary() ?? {};
  const reviews = useAppSelector(state => state.teacher.feedback);
  useListener(feedbackListener, { uid, maxCount: paging.maxCount });

  const summaryCard = (
    <Card gap="lg">
      <StarSummary label={t('review.teacher')} counts={teacherStars} />
      <StarSummary label={t('review.lesson')} counts={lessonStars} />
    </Card>
  );
  return (
    <Page title={t('teacher.feedback')} isScrollable={false}>
      <ItemList
        data={reviews}
        ListHeaderComponent={sum(teacherStars) > 0 ? summaryCard : null}
        ListEmptyComponent={
          reviews ? (
            <EmptyMessage
              icon="star-outline"
              title={t('teacher.noRatings')}
              hint={t('teacher.noRatingsHint')}
            />
          ) : (
            <LoadingState />
          )
        }
        ListFooterComponent={<ShowEarlierButton paging={paging} loadedCount={reviews?.length} />}
        renderItem={({ item }) => <ReviewCard review={item} />}
      />
    </Page>
  );
}
