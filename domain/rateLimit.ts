import { SECOND_MS, type Instant } from './time';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Returns how long until one more event fits every limit; 0 if it fits now. `events` is ascending. */
export function getRetryAfterSeconds(
  events: readonly Instant[],
  limits: readonly RateLimit[],
  now: Instant,
): number {
  const delaysMs = limits.map(({ maxCount, windowMs }) => {
    const blockingEvent = events[events.length - maxCount];
    return blockingEvent === undefined ? 0 : blockingEvent + windowMs - now;
  });
  return Math.ceil(Math.max(0, ...delaysMs) / SECOND_MS);
}

/** Appends `now` and drops the events that no limit can count any more. */
export function appendEvent(
  events: readonly Instant[],
  limits: readonly RateLimit[],
  now: Instant,
): Instant[] {
  const longestWindowMs = Math.max(...limits.map(limit => limit.windowMs));
  return [...events.filter(event => event > now - longestWindowMs), now];
}
