import { useMemo } from 'react';
import { filterSessions } from '../../../domain/schedule/filter';
import type { ClassSession, ProgramKind } from '../../../domain/schedule/session';
import type { Day } from '../../../domain/time';
import { readCache } from '../../store/defineSlice';
import { selectChild } from '../../store/selectors/family';
import { daySessionsListener } from '../../store/slices/scheduleSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

export interface ScheduleFilter {
  programId?: ProgramKind;
  ageLevelId?: string;
  childId?: string;
}

/** Returns the live classes of `day` that match the filter, or undefined until they have loaded. */
export function useDaySessions(
  day: Day,
  { programId, ageLevelId, childId }: ScheduleFilter = {},
): ClassSession[] | undefined {
  useListener(daySessionsListener, day);
  const sessions = useAppSelector(state => readCache(state.schedule.sessionsByDay, day));
  const birthDate = useAppSelector(state => selectChild(state, childId)?.birthDate);

  return useMemo(
    () => sessions && filterSessions(sessions, day, { programId, ageLevelId, birthDate }),
    [sessions, day, programId, ageLevelId, birthDate],
  );
}
