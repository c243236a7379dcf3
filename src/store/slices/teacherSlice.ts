import { mapValues } from 'es-toolkit';
import type { Review } from '../../../domain/review/review';
import type { Accrual, TeacherSummary } from '../../../domain/teacher/earnings';
import type { Roster } from '../../../domain/teacher/roster';
import type { Month } from '../../../domain/time';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener } from '../listener';
import { truncateForStorage } from '../truncateForStorage';

interface TeacherState {
  /** By session id. Null for a class that nobody has booked. */
  rosters: Cache<Roster | null>;
  summary: TeacherSummary | null;
  accrualsByMonth: Cache<Accrual[]>;
  feedback: Review[] | null;
}

export const teacherSlice = defineSlice<TeacherState>({
  name: 'teacher',
  owner: 'user',
  initialState: { rosters: {}, summary: null, accrualsByMonth: {}, feedback: null },
  // Rosters hold other families' children and notes, so they stay off the phone's disk.
  savedFields: ['summary', 'accrualsByMonth', 'feedback'],
  savedParts: {
    accrualsByMonth: ({ accrualsByMonth }) =>
      mapValues(accrualsByMonth, accruals => accruals && truncateForStorage(accruals)),
    feedback: ({ feedback }) => feedback && truncateForStorage(feedback),
  },
  cacheLimits: { accrualsByMonth: 3 },
});

export const rosterListener = defineListener(
  (backend, sessionId: string) => backend.watchRoster(sessionId),
  (roster, sessionId) => teacherSlice.setCacheEntry('rosters', sessionId, roster),
);

export const teacherSummaryListener = defineListener(
  (backend, uid: string) => backend.watchTeacherSummary(uid),
  (summary, uid) => teacherSlice.setFields({ summary: summary ?? { id: uid } }),
);

export const accrualsListener = defineListener(
  (backend, { uid, month, maxCount }: { uid: string; month: Month; maxCount: number }) =>
    backend.watchAccruals(uid, month, maxCount),
  (accruals, { month }) => teacherSlice.setCacheEntry('accrualsByMonth', month, accruals),
);

export const feedbackListener = defineListener(
  (backend, { uid, maxCount }: { uid: string; maxCount: number }) =>
    backend.watchFeedback(uid, maxCount),
  feedback => teacherSlice.setFields({ feedback }),
);
