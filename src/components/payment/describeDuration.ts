import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { Localization } from '../../hooks/useLocalization';

/** Returns `5 min`, `3 h 20 min` or `2 days`. Unlike `formatDuration` it rounds down, as a deadline needs. */
export function describeDuration(durationMs: number, { t }: Localization): string {
  const dayCount = Math.floor(durationMs / DAY_MS);
  if (dayCount >= 2) return t('common.days', { count: dayCount });

  const hourCount = Math.floor(durationMs / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const hours = t('common.hours', { count: hourCount });
  const minutes = t('common.minutes', { count: Math.max(minuteCount, 1) });
  if (hourCount < 1) return minutes;
  return minuteCount === 0 ? hours : `${hours} ${minutes}`;
}
