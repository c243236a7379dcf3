import type { Listener } from '../../store/listener';
import {
  ageLevelsListener,
  roomsListener,
  syncStatusListener,
} from '../../store/slices/scheduleSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Runs `listener` only until the saved list matches the sync status, so an unchanged catalog costs no reads. */
function useCatalogListener(
  listener: Listener<string | undefined>,
  fingerprintField: 'roomsFingerprint' | 'ageLevelsFingerprint',
): void {
  const status = useAppSelector(state => state.schedule.syncStatus);
  const savedFingerprint = useAppSelector(state => state.schedule[fingerprintField]);
  const isCurrent =
    savedFingerprint !== undefined && savedFingerprint === status?.catalogFingerprint;
  useListener(listener, !status || isCurrent ? null : status.catalogFingerprint);
}

/** Keeps the small center-wide data that every role needs. */
export function useCatalogData(): void {
  useListener(syncStatusListener);
  useCatalogListener(roomsListener, 'roomsFingerprint');
  useCatalogListener(ageLevelsListener, 'ageLevelsFingerprint');
}
