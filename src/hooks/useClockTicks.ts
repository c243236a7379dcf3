import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { clockSlice } from '../store/slices/clockSlice';
import { useIsAppActive } from './useIsAppActive';

const TICK_INTERVAL_MS = 15_000;

/** Advances the store's clock while the app is in front. */
export function useClockTicks(): void {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    const updateClock = () => dispatch(clockSlice.setFields({ deviceTime: Date.now() }));
    updateClock();
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isAppActive]);
}
