import type { StoreApi } from 'zustand/vanilla';

/** Keeps the current value's identity when `value` has the same content, so nothing re-renders. */
export function replaceIfChanged<Value>(store: StoreApi<Value>, value: Value): void {
  if (JSON.stringify(value) !== JSON.stringify(store.getState())) store.setState(value, true);
}
