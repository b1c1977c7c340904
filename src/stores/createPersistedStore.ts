import { type AnyObject, type ObjectSchema, reach, type Schema } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ParsedData, Persistence } from './createPersistence';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Never rejects: a field that cannot be read keeps its initial value, and `Persistence` reports it. */
  loadState: () => Promise<void>;
  /** Applies `changes` at once and queues the write. Changes that alter nothing are ignored. */
  updateState: (changes: Partial<State>) => void;
}

interface PersistedStoreOptions<State extends AnyObject> {
  key: string;
  schema: ObjectSchema<State>;
  initialState: State;
}

export function createPersistedStore<State extends AnyObject>(
  persistence: Persistence,
  { key, schema, initialState }: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);

  /** Validates field by field, so that one invalid field does not reset the others. */
  function parseState(data: unknown): ParsedData<State> {
    const validFields = Object.entries(data ?? {}).filter(
      ([name, value]) =>
        Object.hasOwn(initialState, name) && (reach(schema, name) as Schema).isValidSync(value, { strict: true }),
    );
    return {
      value: { ...initialState, ...Object.fromEntries(validFields) },
      isComplete: validFields.length === Object.keys(initialState).length,
    };
  }

  function writeState(): Promise<boolean> {
    return persistence.writeValue(key, store.getState);
  }

  return {
    ...store,
    async loadState() {
      const parsed = await persistence.readValue(key, parseState, writeState).catch(() => null);
      if (parsed) setState(parsed.value);
    },
    updateState(changes) {
      const state = store.getState();
      if (Object.entries(changes).every(([name, value]) => JSON.stringify(value) === JSON.stringify(state[name])))
        return;
      setState(changes);
      void writeState();
    },
  };
}
