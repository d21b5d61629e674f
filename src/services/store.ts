import type { Unsubscribe } from './platformServices';

/** State that lives outside React. Components read it with `useStore`. */
export interface ReadonlyStore<State> {
  getState: () => State;
  subscribe: (listener: (state: State) => void) => Unsubscribe;
}

interface Store<State> extends ReadonlyStore<State> {
  setState: (state: State) => void;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<(state: State) => void>();
  let state = initialState;

  return {
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      listeners.forEach((listener) => listener(nextState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
