import { defineSlice } from '../defineSlice';

interface AccountState {
  /** Saved, so that the app opens without waiting for Firebase Auth. All `user` slices belong to it. */
  uid: string | null;
}

export const accountSlice = defineSlice<AccountState>({
  name: 'account',
  owner: 'device',
  initialState: { uid: null },
  savedFields: ['uid'],
});
