import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import type { Listener } from '../store/listener';
import { connectionSlice } from '../store/slices/connectionSlice';
import { useServices } from './useServices';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Feeds the store from `listener` while the component is mounted, and restarts it after an error.
 * `argument` is compared by value. Pass null to pause the listener.
 */
export function useListener(listener: Listener<void>): void;
export function useListener<Argument>(
  listener: Listener<Argument>,
  argument: Argument | null,
): void;
export function useListener<Argument>(
  listener: Listener<Argument>,
  argument?: Argument | null,
): void {
  const { backend } = useServices();
  const dispatch = useDispatch();
  const createWatch = useEffectEvent(() =>
    argument === null ? null : listener(backend, argument as Argument),
  );
  const argumentKey = JSON.stringify(argument);

  useEffect(() => {
    const watch = createWatch();
    if (!watch) return;
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function clearFailure() {
      if (failureCount > 0) dispatch(connectionSlice.setFields({ hasListenerFailed: false }));
      failureCount = 0;
    }

    const subscribe = () =>
      watch(
        action => {
          clearFailure();
          dispatch(action);
        },
        () => {
          // One failure is normal just after a role or family change, before the token is refreshed.
          if (failureCount > 0) dispatch(connectionSlice.setFields({ hasListenerFailed: true }));
          const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
          retryTimer = setTimeout(() => (unsubscribe = subscribe()), delayMs);
        },
      );
    let unsubscribe = subscribe();

    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
      clearFailure();
    };
  }, [listener, argumentKey, dispatch]);
}
