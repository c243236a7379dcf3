import { sum } from 'es-toolkit';
import type { Booking } from '../booking/booking';
import { DAY_MS, type Instant } from '../time';

export const STAR_VALUES = [1, 2, 3, 4, 5];

// firestore.rules repeats these two limits; the rules tests check that both agree.
export const MAX_COMMENT_LENGTH = 500;
export const REVIEW_EDIT_WINDOW_MS = DAY_MS;

export const REVIEW_PROMPT_WINDOW_MS = 7 * DAY_MS;

/** The number of reviews with 1, 2, 3, 4 and 5 stars. */
export type StarCounts = number[];

export interface Rating {
  teacherStars: number;
  lessonStars: number;
  comment?: string;
}

export interface Review extends Rating {
  /** Equals `bookingId`. */
  id: string;
  bookingId: string;
  parentId: string;
  teacherId: string | null;
  /** Copied from the booking, which the teacher cannot read. */
  title?: string;
  start?: Instant;
  createdAt: Instant;
}

export function isRatable(booking: Booking, now: Instant): boolean {
  return booking.status === 'attended' && now - booking.start <= REVIEW_PROMPT_WINDOW_MS;
}

export function isReviewEditable(review: Review, now: Instant): boolean {
  return now - review.createdAt <= REVIEW_EDIT_WINDOW_MS;
}

/** Returns the mean rounded to one decimal, or null if there are no ratings. */
export function computeAverageStars(counts: StarCounts): number | null {
  const ratingCount = sum(counts);
  const starCount = sum(counts.map((count, index) => count * (index + 1)));
  return ratingCount === 0 ? null : Math.round((starCount * 10) / ratingCount) / 10;
}
