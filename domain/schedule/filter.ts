import { getAgeInMonths, isInAgeRange } from '../family/age';
import type { Day } from '../time';
import type { ClassSession, ProgramKind } from './session';

export interface SessionFilter {
  programId?: ProgramKind;
  ageLevelId?: string;
  /** Keeps the classes whose age range includes a child born on this date. */
  birthDate?: Day;
}

/** Returns the `sessions` of `day` that take place and match every criterion in `filter`. */
export function filterSessions(
  sessions: readonly ClassSession[],
  day: Day,
  { programId, ageLevelId, birthDate }: SessionFilter,
): ClassSession[] {
  const ageInMonths = birthDate ? getAgeInMonths(birthDate, day) : undefined;
  return sessions.filter(
    session =>
      !session.isCancelled &&
      (programId === undefined || session.programId === programId) &&
      (ageLevelId === undefined || session.ageLevelId === ageLevelId) &&
      (ageInMonths === undefined || isInAgeRange(ageInMonths, session)),
  );
}
