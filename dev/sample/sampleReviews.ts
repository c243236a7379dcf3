import { HOUR_MS } from '../../domain/time';
import type { Context } from '../../server/src/context';
import { readQuery } from '../../server/src/database/reads';
import { recomputeFeedback } from '../../server/src/services/teacher/feedbackSummary';
import { getCyclicItem } from './sampleSchedule';

/** Visits this recent stay unrated, so that the prompt shows. */
const UNRATED_PERIOD_MS = 6 * 24 * HOUR_MS;

const RATINGS = [
  { teacherStars: 5, lessonStars: 5, comment: 'She talked about it all the way home. Thank you!' },
  {
    teacherStars: 5,
    lessonStars: 4,
    comment: 'Очень тёплое занятие, только хотелось бы чуть подольше.',
  },
  { teacherStars: 4, lessonStars: 4, comment: '' },
  { teacherStars: 5, lessonStars: 5, comment: 'Oʻgʻlimga juda yoqdi, keyingi darsni kutyapmiz.' },
  { teacherStars: 4, lessonStars: 3, comment: 'Good class, but the room was crowded today.' },
];

/** Rates the older visits of every family that has signed in. */
export async function addSampleReviews(context: Context): Promise<void> {
  const visits = await readQuery(
    context.db.collection('bookings').where('status', '==', 'attended'),
  );
  const ratedVisits = visits.filter(
    (visit, index) => index % 3 === 0 && visit.start < context.getNow() - UNRATED_PERIOD_MS,
  );
  const batch = context.db.batch();
  ratedVisits.forEach(({ id, parentId, teacherId, title, start, end }, index) => {
    const review = {
      ...getCyclicItem(RATINGS, index),
      id,
      bookingId: id,
      parentId,
      teacherId,
      title,
      start,
      createdAt: end + HOUR_MS,
    };
    batch.set(context.db.collection('reviews').doc(id), review);
  });
  await batch.commit();
  for (const teacherId of new Set(ratedVisits.map(visit => visit.teacherId))) {
    await recomputeFeedback(context, { teacherId });
  }
}
