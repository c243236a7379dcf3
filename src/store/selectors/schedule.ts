import type { ClassSession } from '../../../domain/schedule/session';
import { readCache } from '../defineSlice';
import type { RootState } from '../rootState';

/** Undefined until loaded, null if the class does not exist. A loaded day provides it without a wait. */
export function selectSession(
  { schedule }: RootState,
  sessionId: string,
): ClassSession | null | undefined {
  const session = readCache(schedule.sessionsById, sessionId);
  if (session !== undefined) return session;
  return Object.values(schedule.sessionsByDay)
    .flat()
    .find(candidate => candidate?.id === sessionId);
}

export function selectRoomName({ schedule }: RootState, roomId: string): string | undefined {
  return schedule.rooms?.find(room => room.id === roomId)?.name;
}
