import { serverTimestamp, Timestamp, where } from 'firebase/firestore';
import type { Booking } from '../../../domain/booking/booking';
import type { Rating } from '../../../domain/review/review';
import type { Instant } from '../../../domain/time';
import type { FirestoreClient } from './firestoreClient';

export function createReviewApi(client: FirestoreClient) {
  return {
    watchOwnReviews: (familyId: string, from: Instant) =>
      client.watchQuery(
        'reviews',
        where('parentId', '==', familyId),
        where('createdAt', '>=', Timestamp.fromMillis(from)),
      ),
    createReview: ({ id, parentId, teacherId, title, start }: Booking, rating: Rating) =>
      client.saveDocument('reviews', id, {
        ...rating,
        bookingId: id,
        parentId,
        teacherId,
        title,
        start,
        createdAt: serverTimestamp(),
      }),
    updateReview: (bookingId: string, rating: Rating) =>
      client.saveDocument('reviews', bookingId, rating),
  };
}
