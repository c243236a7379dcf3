import type { AgeLevel } from '../../../domain/family/age';
import type {
  ClassSession,
  Room,
  SyncStatus,
} from '../../../domain/schedule/session';
import type { Day } from '../../../domain/time';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener } from '../listener';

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
  savedFields: [
    'rooms',
    'ageLevels',
    'syncStatus',
    'sessionsByDay',
    'sessionsById',
  ],
  cacheLimits: { sessionsByDay: 10 },
});

export const roomsListener = defineListener(
  backend => backend.watchRooms(),
  rooms => scheduleSlice.setFields({ rooms }),
);

export const ageLevelsListener = defineListener(
  backend => backend.watchAgeLevels(),
  ageLevels => scheduleSlice.setFields({ ageLevels }),
);

export const syncStatusListener = defineListener(
  backend => backend.watchSyncStatus(),
  syncStatus => scheduleSlice.setFields({ syncStatus }),
);

export const daySessionsListener = defineListener(
  (backend, day: Day) => backend.watchDaySessions(day),
  (sessions, day) =>
    scheduleSlice.setCacheEntry('sessionsByDay', day, sessions),
);

export const sessionListener = defineListener(
  (backend, sessionId: string) => backend.watchSession(sessionId),
  (session, sessionId) =>
    scheduleSlice.setCacheEntry('sessionsById', sessionId, session),
);

export const weeklySessionsListener = defineListener(
  (backend, { seriesId, day }: Pick<ClassSession, 'id' | 'seriesId' | 'day'>) =>
    backend.watchWeeklySessions(seriesId, day),
  (sessions, { id }) =>
    scheduleSlice.setCacheEntry('weeklySessions', id, sessions),
);
