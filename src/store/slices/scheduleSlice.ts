import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy, takeWhile } from 'es-toolkit';
import type { AgeLevel } from '../../../domain/family/age';
import type { ClassSession, Room, SyncStatus } from '../../../domain/schedule/session';
import { countDaysBetween, getCenterDay, type Day } from '../../../domain/time';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener } from '../listener';
import { countStoredBytes } from '../truncateForStorage';

const MAX_SAVED_DAYS_BYTES = 200_000;

interface ScheduleState {
  rooms: Room[] | null;
  ageLevels: AgeLevel[] | null;
  syncStatus: SyncStatus | null;
  sessionsByDay: Cache<ClassSession[]>;
  /** Null for a class that does not exist. */
  sessionsById: Cache<ClassSession | null>;
  /** A class and its later weekly occurrences, by the id of that class. */
  weeklySessions: Cache<ClassSession[]>;
}

// Memoized, because every save would otherwise serialize each unchanged day again.
const countDayBytes = weakMapMemoize(countStoredBytes);

/** Returns the days nearest to the last sync that fit in `MAX_SAVED_DAYS_BYTES`. */
function pickSavedDays({ sessionsByDay, syncStatus }: ScheduleState): Cache<ClassSession[]> {
  const syncDay = getCenterDay(syncStatus?.scheduleSyncedAt ?? 0);
  const nearestFirst = sortBy(Object.entries(sessionsByDay), [
    ([, sessions]) => Math.abs(countDaysBetween(syncDay, sessions?.[0]?.day ?? syncDay)),
  ]);
  let byteCount = 0;
  const savedDays = takeWhile(nearestFirst, ([, sessions]) => {
    byteCount += countDayBytes(sessions);
    return byteCount <= MAX_SAVED_DAYS_BYTES;
  });
  // A full cache drops its first entry, which must not be the nearest day.
  return Object.fromEntries(savedDays.reverse());
}

export const scheduleSlice = defineSlice<ScheduleState>({
  name: 'schedule',
  owner: 'user',
  initialState: {
    rooms: null,
    ageLevels: null,
    syncStatus: null,
    sessionsByDay: {},
    sessionsById: {},
    weeklySessions: {},
  },
  savedFields: ['rooms', 'ageLevels', 'syncStatus', 'sessionsByDay', 'sessionsById'],
  savedParts: { sessionsByDay: pickSavedDays },
  cacheLimits: { sessionsByDay: 10 },
});

export const catalogListener = defineListener(
  backend => backend.watchCatalog(),
  // A center that has never synced has no catalog.
  catalog =>
    scheduleSlice.setFields({ rooms: catalog?.rooms ?? [], ageLevels: catalog?.ageLevels ?? [] }),
);

export const syncStatusListener = defineListener(
  backend => backend.watchSyncStatus(),
  syncStatus => scheduleSlice.setFields({ syncStatus }),
);

export const daySessionsListener = defineListener(
  (backend, day: Day) => backend.watchDaySessions(day),
  (sessions, day) => scheduleSlice.setCacheEntry('sessionsByDay', day, sessions),
);

export const sessionListener = defineListener(
  (backend, sessionId: string) => backend.watchSession(sessionId),
  (session, sessionId) => scheduleSlice.setCacheEntry('sessionsById', sessionId, session),
);

export const weeklySessionsListener = defineListener(
  (backend, { seriesId, day }: Pick<ClassSession, 'id' | 'seriesId' | 'day'>) =>
    backend.watchWeeklySessions(seriesId, day),
  (sessions, { id }) => scheduleSlice.setCacheEntry('weeklySessions', id, sessions),
);
