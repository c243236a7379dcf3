import { useEffect } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { PASS_LIFETIME_MS } from '../../../domain/pass/pass';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { selectIsOffline } from '../../store/selectors/device';
import { selectChildren } from '../../store/selectors/family';
import { clockSlice } from '../../store/slices/clockSlice';
import { useAppSelector } from '../useAppSelector';
import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

const REFRESH_INTERVAL_MS = 12 * HOUR_MS;
const RETRY_DELAY_MS = 10_000;

/** A smaller difference between the clocks can be the latency of the call. */
const MIN_CLOCK_OFFSET_MS = MINUTE_MS;

/**
 * Reissues every child's pass when the app comes to the front online. The passes arrive through
 * their listener; the response only corrects the store's clock on a phone whose time is wrong.
 */
export function usePassRefresh(): void {
  const { backend } = useServices();
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const isOffline = useAppSelector(selectIsOffline);
  const childIds = useAppSelector(
    state => selectChildren(state)?.map(child => child.id) ?? [],
    shallowEqual,
  );

  useEffect(() => {
    if (!isAppActive || isOffline) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function refreshPass(childId: string) {
      const { expiresAt } = await backend.callFunction('issuePass', { childId });
      const offsetMs = expiresAt - PASS_LIFETIME_MS - Date.now();
      if (!isStopped) {
        dispatch(
          clockSlice.setFields({
            offsetMs: Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs,
          }),
        );
      }
    }

    async function refreshAllPasses() {
      const results = await Promise.allSettled(childIds.map(refreshPass));
      const hasFailed = results.some(result => result.status === 'rejected');
      if (!isStopped) {
        timer = setTimeout(
          () => void refreshAllPasses(),
          hasFailed ? RETRY_DELAY_MS : REFRESH_INTERVAL_MS,
        );
      }
    }

    void refreshAllPasses();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [backend, dispatch, childIds, isAppActive, isOffline]);
}
