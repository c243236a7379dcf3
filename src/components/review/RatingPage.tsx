import { Controller } from 'react-hook-form';
import type { Booking } from '../../../domain/booking/booking';
import { MAX_COMMENT_LENGTH, type Review } from '../../../domain/review/review';
import { useLocalization } from '../../hooks/useLocalization';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { ClassHeading } from '../schedule/ClassHeading';
import { Card, DiscardGuard, FormField, Page, SubmitButton } from '../ui';
import { StarInput } from './Stars';

interface Props {
  visit: Booking;
  /** The review to edit, if there is one. */
  review: Review | undefined;
}

export function RatingPage({ visit, review }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const { control, submission, hasUnsavedChanges } = useScreenForm(
    {
      teacherStars: review?.teacherStars ?? 0,
      lessonStars: review?.lessonStars ?? 0,
      comment: review?.comment ?? '',
    },
    values => {
      const rating = { ...values, comment: values.comment.trim() };
      return review ? backend.updateReview(visit.id, rating) : backend.createReview(visit, rating);
    },
  );

  return (
    <Page
      title={t(review ? 'review.yourReview' : 'review.title')}
      footer={
        <SubmitButton
          label={t(review ? 'review.saveChanges' : 'review.send')}
          action={submission}
        />
      }
    >
      <Card gap="lg">
        <ClassHeading summary={visit} showsDay />
        {(['teacher', 'lesson'] as const).map(subject => (
          <Controller
            key={subject}
            control={control}
            name={`${subject}Stars`}
            rules={{ min: { value: 1, message: t('review.chooseStars') } }}
            render={({ field, fieldState }) => (
              <StarInput
                label={t(`review.${subject}`)}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
        <FormField
          control={control}
          name="comment"
          validate={text =>
            text.trim().length > MAX_COMMENT_LENGTH
              ? t('review.commentTooLong', {
                  maxLength: MAX_COMMENT_LENGTH,
                  length: text.trim().length,
                })
              : undefined
          }
          label={t('review.comment')}
          icon="comment-text-outline"
          hint={t('review.visibilityHint')}
          multiline
        />
      </Card>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Page>
  );
}
