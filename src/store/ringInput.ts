import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { RingReader } from '../services/capture/scanning/ringLineJoiner';
import { useCapture } from './captureHooks';

// Module-level, like the keyboard focus: fields in dialogs outside the navigator share it.
const readerStore = createStore<{ readers: RingReader[]; hasInput: boolean }>(() => ({
  readers: [],
  hasInput: false,
}));
const visibleFieldRefs = new Set<RefObject<TextInput | null>>();

const getReader = (): RingReader | undefined => readerStore.getState().readers.at(-1);

/** Forwards to the caller of `useRingScans` that was enabled last. */
export const ringReader: RingReader = {
  codes: {
    isRouteCode: (text, scanMethod) => getReader()?.codes.isRouteCode(text, scanMethod) ?? false,
    hasMultilineCodes: () => getReader()?.codes.hasMultilineCodes() ?? false,
  },
  onCode(code) {
    readerStore.setState({ hasInput: true });
    getReader()?.onCode(code);
  },
};

/** Receives the ring's codes from whichever field has the focus. */
export function useRingScans(onCode: (code: string) => void, isEnabled = true): void {
  const { codes } = useCapture();
  const handleCode = useEffectEvent(onCode);
  useEffect(() => {
    if (!isEnabled) return;
    const reader: RingReader = { codes, onCode: (code) => handleCode(code) };
    readerStore.setState(({ readers }) => ({ readers: [...readers, reader] }));
    return () =>
      readerStore.setState(({ readers }) => ({
        readers: readers.filter((other) => other !== reader),
      }));
  }, [codes, isEnabled]);
}

/** False while no courier is signed in. */
export function useIsRingEnabled(): boolean {
  return useStore(readerStore, ({ readers }) => readers.length > 0);
}

/** True once a ring has sent a code since the app started. */
export function useHasRingInput(): boolean {
  return useStore(readerStore, ({ hasInput }) => hasInput);
}

/** Returns the function that unregisters the field. */
export function registerVisibleField(fieldRef: RefObject<TextInput | null>): () => void {
  visibleFieldRefs.add(fieldRef);
  return () => void visibleFieldRefs.delete(fieldRef);
}

export function isVisibleFieldFocused(): boolean {
  return [...visibleFieldRefs].some((fieldRef) => fieldRef.current?.isFocused());
}
