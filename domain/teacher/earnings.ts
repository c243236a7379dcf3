import type { StarCounts } from '../review/review';
import type { Instant, Month } from '../time';

/** Keyed by CRM id. */
export interface Accrual {
  id: string;
  teacherId: string;
  sessionId: string | null;
  title: string;
  /** Whole so'm; negative for a deduction. */
  amount: number;
  month: Month;
  accruedAt: Instant;
}

/** Totals over all of a teacher's records; keyed by uid. They are recomputed, never incremented. */
export interface TeacherSummary {
  id: string;
  earningsByMonth?: Record<Month, number>;
  teacherStars?: StarCounts;
  lessonStars?: StarCounts;
}
