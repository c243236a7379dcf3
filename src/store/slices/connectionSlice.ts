import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

interface ConnectionState {
  hasNetwork: boolean;
  isServerAnswering: boolean;
  /** True once the server has been silent for longer than a normal reconnect takes. */
  hasAnswerTimedOut: boolean;
  /** True while a failed listener waits for its retry. */
  hasListenerFailed: boolean;
}

export const connectionSlice = defineSlice<ConnectionState>({
  name: 'connection',
  owner: 'device',
  initialState: {
    hasNetwork: true,
    isServerAnswering: false,
    hasAnswerTimedOut: false,
    hasListenerFailed: false,
  },
  savedFields: [],
});

export const reachabilityListener = defineListener(
  backend => backend.watchReachability(),
  isServerAnswering => connectionSlice.setFields({ isServerAnswering }),
);
