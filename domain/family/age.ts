import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { fromLocalDate, toLocalDate, type Day } from '../time';

/** Both bounds are inclusive. */
export interface AgeRange {
  minMonths: number;
  maxMonths: number;
}

export interface AgeLevel extends AgeRange {
  id: string;
  label: string;
}

/**
 * Returns the largest n for which `birthDate` plus n months is on or before `day`.
 * date-fns `differenceInMonths` disagrees with this at month ends.
 */
export function getAgeInMonths(birthDate: Day, day: Day): number {
  const birth = toLocalDate(birthDate);
  const monthCount = differenceInCalendarMonths(toLocalDate(day), birth);
  return fromLocalDate(addMonths(birth, monthCount)) <= day ? monthCount : monthCount - 1;
}

export function isInAgeRange(ageInMonths: number, range: AgeRange): boolean {
  return ageInMonths >= range.minMonths && ageInMonths <= range.maxMonths;
}

export function findAgeLevel(
  ageLevels: readonly AgeLevel[],
  birthDate: Day,
  day: Day,
): AgeLevel | undefined {
  const ageInMonths = getAgeInMonths(birthDate, day);
  return ageLevels.find(level => isInAgeRange(ageInMonths, level));
}
