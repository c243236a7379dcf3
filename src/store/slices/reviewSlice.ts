import { REVIEW_PROMPT_WINDOW_MS, type Review } from '../../../domain/review/review';
import { toInstant } from '../../../domain/time';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';
import type { FamilyWindow } from './bookingSlice';

export const reviewSlice = defineSlice<{ recentReviews: Review[] | null }>({
  name: 'review',
  owner: 'user',
  initialState: { recentReviews: null },
  savedFields: ['recentReviews'],
});

export const recentReviewsListener = defineListener(
  (backend, { familyId, today }: FamilyWindow) =>
    backend.watchOwnReviews(familyId, toInstant(today) - REVIEW_PROMPT_WINDOW_MS),
  recentReviews => reviewSlice.setFields({ recentReviews }),
);
