import type { Middleware } from '@reduxjs/toolkit';
import { clearUserData } from './defineSlice';
import type { RootState } from './rootState';
import { selectAccessKey } from './selectors/role';
import { familySlice } from './slices/familySlice';

/** Drops the saved data when the user's role or family changes, because they may no longer read it. */
export const clearOnAccessChange: Middleware<object, RootState> = store => next => action => {
  const previousKey = selectAccessKey(store.getState());
  const result = next(action);
  const accessKey = selectAccessKey(store.getState());

  if (previousKey && accessKey && accessKey !== previousKey) {
    const { profile } = store.getState().family;
    store.dispatch(clearUserData());
    store.dispatch(familySlice.setFields({ profile }));
  }
  return result;
};
