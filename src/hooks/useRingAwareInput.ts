import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps, TextInputSubmitEditingEvent } from 'react-native';
import {
  createFieldScanDetector,
  type FieldScanDetector,
} from '../services/capture/scanning/fieldScanDetector';
import { registerVisibleField, ringReader, useIsRingEnabled } from '../store/ringInput';

/** Returns the props with which a controlled field treats a ring's code as a scan, not as text. */
export function useRingAwareInput(
  inputRef: RefObject<TextInput | null>,
  { value, maxLength, multiline, secureTextEntry, onChangeText, onSubmitEditing }: TextInputProps,
): TextInputProps {
  const isRingEnabled = useIsRingEnabled();
  // A native maxLength would cut a code short, so longer text stays until the field is idle.
  const [overflowText, setOverflowText] = useState<string | null>(null);
  const detectorRef = useRef<FieldScanDetector>(null);
  const submitEventRef = useRef<TextInputSubmitEditingEvent>(null);

  function changeText(text: string): void {
    setOverflowText(text.length > (maxLength ?? Infinity) ? text : null);
    onChangeText?.(text.slice(0, maxLength));
  }
  const restoreText = useEffectEvent(changeText);
  const submitField = useEffectEvent(() => {
    if (!submitEventRef.current) return;
    inputRef.current?.blur();
    onSubmitEditing?.(submitEventRef.current);
  });

  useEffect(() => registerVisibleField(inputRef), [inputRef]);
  useEffect(() => {
    detectorRef.current = createFieldScanDetector(ringReader, {
      onRestoreText: (text) => restoreText(text),
      onSubmit: () => submitField(),
      onIdle: () => setOverflowText(null),
    });
    return detectorRef.current.dispose;
  }, []);

  if (!isRingEnabled || secureTextEntry || value === undefined) return { onChangeText };
  return {
    value: overflowText ?? value,
    maxLength: undefined,
    onChangeText(text) {
      changeText(text);
      detectorRef.current?.recordChange(value, text);
    },
    ...(!multiline && {
      // Keeps the focus for a code's next line. react-native-web reads only blurOnSubmit.
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onSubmitEditing(event) {
        submitEventRef.current = event;
        detectorRef.current?.recordEnter();
      },
    }),
  };
}
