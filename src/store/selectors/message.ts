import type { RootState } from '../rootState';

export const selectUnreadMessageCount = (_state: RootState): number => 0;
