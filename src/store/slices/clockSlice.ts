import type { Instant } from '../../../domain/time';
import { defineSlice } from '../defineSlice';

interface ClockState {
  /** The phone's clock at the last tick. */
  deviceTime: Instant;
  /** The server's clock minus the phone's. */
  offsetMs: number;
}

export const clockSlice = defineSlice<ClockState>({
  name: 'clock',
  owner: 'device',
  initialState: { deviceTime: Date.now(), offsetMs: 0 },
  savedFields: [],
});
