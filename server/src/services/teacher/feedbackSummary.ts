import { STAR_VALUES, type Review } from '../../../../domain/review/review';
import type { Context } from '../../context';

/** Counts a teacher's stars again. The transaction keeps an older count from overwriting a newer one. */
export async function recomputeFeedback(
  { db }: Context,
  { teacherId }: Partial<Review> = {},
): Promise<void> {
  if (!teacherId) return;
  const summary = db.collection('teacherSummaries').doc(teacherId);

  await db.runTransaction(async transaction => {
    await transaction.get(summary);
    const counts = await Promise.all(
      STAR_VALUES.map(stars =>
        Promise.all([
          db
            .collection('reviews')
            .where('teacherId', '==', teacherId)
            .where('teacherStars', '==', stars)
            .count()
            .get(),
          db
            .collection('reviews')
            .where('teacherId', '==', teacherId)
            .where('lessonStars', '==', stars)
            .count()
            .get(),
        ]),
      ),
    );
    const teacherStars = counts.map(([teacherCount]) => teacherCount.data().count);
    const lessonStars = counts.map(([, lessonCount]) => lessonCount.data().count);
    transaction.set(summary, { teacherStars, lessonStars }, { merge: true });
  });
}
