import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { proxy, ref, useSnapshot } from "valtio";
import type { z } from "zod";

export type PersistedStore<Value> = {
  /** `value` is a plain immutable object, so it is safe to pass to native components. */
  state: { value: Value; isLoaded: boolean };
  /** Reads storage on the first call and resolves to the current value. */
  load: () => Promise<Value>;
  /** Rejects, and leaves the value unchanged, when storage cannot be read or written. */
  update: (getNextValue: (value: Value) => Value) => Promise<Value>;
};

function parseStoredValue<Value>(schema: z.ZodType<Value>, text: string | null): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A Valtio store backed by one AsyncStorage key. Missing or corrupt data yields `defaultValue`. */
export function createPersistedStore<Value extends object>(
  storageKey: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): PersistedStore<Value> {
  const state = proxy<PersistedStore<Value>["state"]>({
    value: ref(defaultValue),
    isLoaded: false,
  });
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Operations run one at a time, so that an update never overwrites data it has not seen.
  function enqueueOperation(operation: () => Promise<Value>) {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readValue() {
    if (!state.isLoaded) {
      const text = await AsyncStorage.getItem(storageKey);
      state.value = ref(parseStoredValue(schema, text) ?? defaultValue);
      state.isLoaded = true;
    }
    return state.value;
  }

  async function writeValue(value: Value) {
    await AsyncStorage.setItem(storageKey, JSON.stringify(value));
    state.value = ref(value);
    return value;
  }

  return {
    state,
    load: () => enqueueOperation(readValue),
    update: (getNextValue) =>
      enqueueOperation(async () => writeValue(getNextValue(await readValue()))),
  };
}

/** Loads `store` and subscribes to it. `value` is the default until `isLoaded`. */
export function usePersistedStore<Value>(store: PersistedStore<Value>) {
  useEffect(() => {
    store.load().catch(console.warn);
  }, [store]);
  return useSnapshot(store.state) as Readonly<typeof store.state>;
}
