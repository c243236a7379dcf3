import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { connectionSlice, reachabilityListener } from '../store/slices/connectionSlice';
import { useAppSelector } from './useAppSelector';
import { useListener } from './useListener';
import { useServices } from './useServices';

const ANSWER_TIMEOUT_MS = 5000;

/** Keeps the connection slice current. Only a signed-in user may read the document that it probes. */
export function useConnectionMonitor(isSignedIn: boolean): void {
  const { backend, device } = useServices();
  const dispatch = useDispatch();
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const isServerAnswering = useAppSelector(state => state.connection.isServerAnswering);

  useListener(reachabilityListener, isSignedIn ? undefined : null);

  useEffect(
    () =>
      device.watchConnectivity(isConnected =>
        dispatch(connectionSlice.setFields({ hasNetwork: isConnected })),
      ),
    [device, dispatch],
  );

  useEffect(() => {
    if (hasNetwork) return;
    void backend.setNetworkEnabled(false);
    return () => void backend.setNetworkEnabled(true);
  }, [backend, hasNetwork]);

  useEffect(() => {
    if (!isSignedIn || isServerAnswering) return;
    const timer = setTimeout(
      () => dispatch(connectionSlice.setFields({ hasAnswerTimedOut: true })),
      ANSWER_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timer);
      dispatch(connectionSlice.setFields({ hasAnswerTimedOut: false }));
    };
  }, [dispatch, isSignedIn, isServerAnswering]);
}
