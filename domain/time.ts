import { memoize } from 'es-toolkit';

/** Milliseconds since the Unix epoch. Stored in Firestore as a Timestamp. */
export type Instant = number;

/** A calendar date in the center's time zone, as `YYYY-MM-DD`. Sorts as text. */
export type Day = string;

/** A calendar month in the center's time zone, as `YYYY-MM`. */
export type Month = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Tashkent has no daylight saving time, and Hermes has no time zone database.
const CENTER_UTC_OFFSET_MS = 5 * HOUR_MS;

/** Returns the center's wall-clock time as `YYYY-MM-DDTHH:mm:ss`. */
export function formatCenterDateTime(instant: Instant): string {
  return new Date(instant + CENTER_UTC_OFFSET_MS).toISOString().slice(0, 19);
}

// Memoized, because the booking rules ask for the same few days thousands of times.
const formatEpochDay = memoize((dayCount: number) =>
  new Date(dayCount * DAY_MS).toISOString().slice(0, 10),
);

export function getCenterDay(instant: Instant): Day {
  return formatEpochDay(Math.floor((instant + CENTER_UTC_OFFSET_MS) / DAY_MS));
}

/** Returns the center's wall-clock time as `HH:mm`. */
export function formatCenterTime(instant: Instant): string {
  return formatCenterDateTime(instant).slice(11, 16);
}

export function getMinuteOfDay(instant: Instant): number {
  return Math.floor(((instant + CENTER_UTC_OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

/** Converts a center date and `HH:mm[:ss]` time to an instant. */
export function toInstant(day: Day, time = '00:00'): Instant {
  return Date.parse(`${day}T${time}Z`) - CENTER_UTC_OFFSET_MS;
}

export function addDays(day: Day, dayCount: number): Day {
  return getCenterDay(toInstant(day) + dayCount * DAY_MS);
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01T00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function countDaysBetween(from: Day, to: Day): number {
  return (toInstant(to) - toInstant(from)) / DAY_MS;
}

/** Returns the ISO weekday: 1 is Monday, 7 is Sunday. */
export function getWeekday(day: Day): number {
  return new Date(`${day}T00:00Z`).getUTCDay() || 7;
}

export function getWeekStart(day: Day): Day {
  return addDays(day, 1 - getWeekday(day));
}

export function isValidDay(text: string): boolean {
  const instant = toInstant(text);
  return !Number.isNaN(instant) && getCenterDay(instant) === text;
}

/**
 * Returns noon of `day` in the device's zone, for date-fns and date pickers.
 * Noon exists on every date, while daylight saving time can skip midnight.
 */
export function toLocalDate(day: Day): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/** Returns the calendar date that `date` has in the device's zone. */
export function fromLocalDate(date: Date): Day {
  const utcMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMs).toISOString().slice(0, 10);
}
