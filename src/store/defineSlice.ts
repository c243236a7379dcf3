import { createAction, type Reducer } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

/** Returns every `user` slice to its initial state, in memory and on disk. */
export const clearUserData = createAction('app/clearUserData');

/** Values that are loaded on demand, by key. A missing key has not been loaded. */
export type Cache<Value> = Partial<Record<string, Value>>;

interface SliceDefinition<State> {
  name: string;
  /** A `user` slice is cleared when the signed-in user changes; a `device` slice is kept. */
  owner: 'user' | 'device';
  /** By convention, null stands for data that has not been loaded. */
  initialState: State;
  /** The fields that are kept on the phone for offline use. */
  savedFields: (keyof State & string)[];
  /** For a saved field that can grow without limit, returns the part of it to save. */
  savedParts?: { [Field in keyof State]?: (state: State) => State[Field] };
  /** How many entries each `Cache` field keeps. The least recently set ones are dropped. */
  cacheLimits?: Partial<Record<keyof State, number>>;
}

const DEFAULT_CACHE_LIMIT = 12;

// The prefix keeps insertion order: an object lists integer-like keys first, in numeric order.
function toCacheKey(key: string): string {
  return `#${key}`;
}

export function readCache<Value>(cache: Cache<Value>, key: string): Value | undefined {
  return cache[toCacheKey(key)];
}

/** A slice whose fields are replaced whole. Unchanged objects keep their identity, so they cause no render. */
export function defineSlice<State extends object>({
  name,
  owner,
  initialState,
  savedFields,
  savedParts,
  cacheLimits,
}: SliceDefinition<State>) {
  const setFields = createAction(`${name}/setFields`, (fields: Partial<State>) => ({
    payload: fields,
  }));
  const setEntry = createAction<{ field: keyof State; key: string; value: unknown }>(
    `${name}/setCacheEntry`,
  );

  const reducer: Reducer<State> = (state = initialState, action) => {
    if (clearUserData.match(action)) return owner === 'user' ? initialState : state;
    if (setFields.match(action)) {
      return copyWithStructuralSharing(state, { ...state, ...action.payload });
    }
    if (!setEntry.match(action)) return state;

    const { field, key, value } = action.payload;
    const { [key]: previous, ...others } = state[field] as Cache<unknown>;
    const entries = [
      ...Object.entries(others),
      [key, copyWithStructuralSharing(previous, value)] as const,
    ];
    return {
      ...state,
      [field]: Object.fromEntries(entries.slice(-(cacheLimits?.[field] ?? DEFAULT_CACHE_LIMIT))),
    };
  };

  function setCacheEntry<Field extends keyof State>(
    field: Field,
    key: string,
    value: State[Field][keyof State[Field]],
  ) {
    return setEntry({ field, key: toCacheKey(key), value });
  }

  const storageTransform = createTransform<unknown, unknown, State>(
    (value, field, state) => savedParts?.[field]?.(state) ?? value,
    null,
  );

  return {
    reducer,
    savedFields: savedFields as string[],
    storageTransform,
    setFields,
    setCacheEntry,
  };
}
