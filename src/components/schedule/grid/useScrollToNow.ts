import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../../hooks/useAppSelector';
import { selectNow } from '../../../store/selectors/device';
import { HOUR_HEIGHT } from './gridGeometry';
import type { GridLayout } from './gridLayout';
import type { GridViewport } from './useGridViewport';

/** Scrolls today to its first class that has not ended. Other days start at the top and share their position. */
export function useScrollToNow(
  { columns }: GridLayout,
  { requestedY, layoutZoom }: GridViewport,
  isToday: boolean,
  filterKey: string,
): void {
  const isShowingToday = isToday && columns.length > 0;
  const store = useAppStore();
  const findScrollY = useEffectEvent(() => {
    const now = selectNow(store.getState());
    const currentRows = columns
      .flat()
      .filter(({ session }) => session.end > now)
      .map(({ top }) => Math.floor(top));
    return currentRows.length > 0 ? Math.min(...currentRows) * HOUR_HEIGHT * layoutZoom : 0;
  });

  useEffect(() => {
    requestedY.set(isShowingToday ? findScrollY() : 0);
  }, [isShowingToday, filterKey, requestedY]);
}
