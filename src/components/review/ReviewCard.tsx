import { compact } from 'es-toolkit';
import type { Review } from '../../../domain/review/review';
import { useLocalization } from '../../hooks/useLocalization';
import { Card, Row, Text } from '../ui';
import { StarLine } from './Stars';

export function ReviewCard({ review }: { review: Review }) {
  const { t, formatDayAndTime } = useLocalization();
  return (
    <Card gap="sm">
      <Text preset="label">
        {compact([review.title, formatDayAndTime(review.start ?? review.createdAt)]).join(' · ')}
      </Text>
      <Row gap="sm" isWrapping>
        <StarLine label={t('review.teacher')} value={review.teacherStars} />
        <StarLine label={t('review.lesson')} value={review.lessonStars} />
      </Row>
      {review.comment ? <Text>{review.comment}</Text> : null}
    </Card>
  );
}
