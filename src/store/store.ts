import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../services/device/deviceServices';
import { createChecksummedStorage } from './checksummedStorage';
import { clearOnAccessChange } from './clearOnAccessChange';
import { slices, type RootState } from './rootState';

/** The version of the saved format. Changing the shape of a saved field needs a new version and a migration. */
const STORAGE_VERSION = 1;

/** Each slice is saved under its own key, so no value nears Android's 2 MB limit and one cannot damage another. */
export function createStore(deviceStorage: KeyValueStorage) {
  const storage = createChecksummedStorage(deviceStorage);
  const reducers = mapValues(slices, ({ reducer, savedFields, storageTransform }, key) =>
    savedFields.length === 0
      ? reducer
      : persistReducer(
          // With the default timeout, slow storage is treated as empty and then overwritten.
          {
            key,
            storage,
            version: STORAGE_VERSION,
            whitelist: savedFields,
            transforms: [storageTransform],
            timeout: 0,
          },
          reducer as Reducer,
        ),
  );
  const store = configureStore({
    reducer: combineReducers(reducers) as Reducer<RootState>,
    // redux-persist's actions carry functions, and walking the whole state on each action is slow.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }).concat(
        clearOnAccessChange,
      ),
  });
  return { store, persistor: persistStore(store) };
}
