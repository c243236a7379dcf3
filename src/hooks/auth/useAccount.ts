import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { clearUserData } from '../../store/defineSlice';
import { accountSlice } from '../../store/slices/accountSlice';
import { useAppSelector, useAppStore } from '../useAppSelector';
import { useServices } from '../useServices';

/** Follows Firebase Auth and returns the signed-in uid. Until Auth reports, that is the saved uid. */
export function useAccount(): string | null {
  const { backend } = useServices();
  const store = useAppStore();
  const uid = useAppSelector(state => state.account.uid);

  useEffect(
    () =>
      backend.watchUid()(nextUid => {
        if (nextUid === store.getState().account.uid) return;
        store.dispatch(clearUserData());
        store.dispatch(accountSlice.setFields({ uid: nextUid }));
      }, noop),
    [backend, store],
  );

  // Runs after the signed-in screens have stopped their listeners, and drops what arrived meanwhile.
  useEffect(() => {
    if (uid === null) store.dispatch(clearUserData());
  }, [store, uid]);

  return uid;
}
