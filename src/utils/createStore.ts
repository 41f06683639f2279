import type {Unsubscribe} from '../platform/types';
import {createEmitter} from './createEmitter';

export interface ReadableStore<State> {
  /** Returns the same object until the state changes. */
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Store<State> extends ReadableStore<State> {
  setState(state: State): void;
}

/** Creates observable state that components read with `useStore`. */
export function createStore<State>(initialState: State): Store<State> {
  let currentState = initialState;
  const changeEmitter = createEmitter();
  return {
    getState: () => currentState,
    subscribe: changeEmitter.subscribe,
    setState(state) {
      if (state !== currentState) {
        currentState = state;
        changeEmitter.emit();
      }
    },
  };
}
