import { useAppSelector } from '../useAppSelector';
import { useLocalization } from '../useLocalization';

/** Returns the line that tells staff when the CRM was last pulled in full. */
export function useLastSyncText(): string {
  const { t, formatDayAndTime } = useLocalization();
  const syncedAt = useAppSelector(state => state.schedule.syncStatus?.syncedAt);
  return syncedAt
    ? t('staff.lastSync', { time: formatDayAndTime(syncedAt) })
    : t('staff.neverSynced');
}
