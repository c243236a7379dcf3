import type { UnknownAction } from '@reduxjs/toolkit';
import type { Backend } from '../services/firebase/backend';
import type { Watch } from '../services/watch';

/** A live value from the backend, delivered as actions. `useListener` runs it. */
export type Listener<Argument> = (backend: Backend, argument: Argument) => Watch<UnknownAction>;

export function defineListener<Value, Argument = void>(
  selectWatch: (backend: Backend, argument: Argument) => Watch<Value>,
  createAction: (value: Value, argument: Argument) => UnknownAction,
): Listener<Argument> {
  return (backend, argument) => (onAction, onError) =>
    selectWatch(backend, argument)(value => onAction(createAction(value, argument)), onError);
}
