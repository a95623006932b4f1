import { createStore, type StoreApi } from 'zustand/vanilla';

/** A zustand store that only its owner can set. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/** Creates a store whose state is recomputed by `computeState` whenever one of `sources` changes. */
export function createDerivedStore<State>(
  sources: ReadonlyStore<unknown>[],
  computeState: () => State,
): ReadonlyStore<State> {
  const store = createStore<State>(computeState);
  sources.forEach((source) => source.subscribe(() => store.setState(computeState(), true)));
  return store;
}
