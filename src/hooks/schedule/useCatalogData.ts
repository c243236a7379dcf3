import { catalogListener, syncStatusListener } from '../../store/slices/scheduleSlice';
import { useListener } from '../useListener';

/** Keeps the small center-wide data that every role needs. */
export function useCatalogData(): void {
  useListener(syncStatusListener);
  useListener(catalogListener);
}
