import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { createRingInputBuffer } from '../../services/capture/scanning/ringInputBuffer';

const FOCUS_CHECK_INTERVAL_MS = 250;

interface RingScannerInputProps {
  accessibilityLabel: string;
  onCode: (code: string) => void;
}

/** The hidden field that a ring scanner types into. It holds the focus for as long as it is mounted. */
export function RingScannerInput({
  accessibilityLabel,
  onCode,
}: RingScannerInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // On a phone, isFocused() is true after any focus() call, also one that the native view refused.
  const isFocusConfirmedRef = useRef(false);
  const [buffer] = useState(createRingInputBuffer);

  useEffect(() => {
    // Screen transitions, system dialogs and backgrounding can take the focus without a blur event.
    const focusTimer = setInterval(() => {
      if (isFocusConfirmedRef.current && inputRef.current?.isFocused()) return;
      // React Native ignores focus() on the field that it regards as focused.
      inputRef.current?.blur();
      inputRef.current?.focus();
    }, FOCUS_CHECK_INTERVAL_MS);
    return () => clearInterval(focusTimer);
  }, []);

  function submitCode(submittedText?: string): void {
    const code = buffer.takeCode(submittedText);
    inputRef.current?.clear();
    if (code !== null) onCode(code);
  }

  // Some scanners end a code with Tab, which moves the focus instead of submitting.
  function handleBlur(): void {
    isFocusConfirmedRef.current = false;
    if (!buffer.hasUnreadText()) return;
    submitCode();
    inputRef.current?.focus();
  }

  return (
    <TextInput
      ref={inputRef}
      testID="ring-scanner-input"
      accessibilityLabel={accessibilityLabel}
      style={styles.input}
      autoFocus
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      // react-native-web does not read submitBehavior.
      blurOnSubmit={false}
      onChangeText={buffer.recordText}
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      onFocus={() => {
        isFocusConfirmedRef.current = true;
      }}
      onBlur={handleBlur}
    />
  );
}

const styles = StyleSheet.create({
  // A field with no size or no opacity can refuse the focus.
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    padding: 0,
    opacity: 0.02,
    color: 'transparent',
  },
});
