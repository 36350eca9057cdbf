import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { createRingInputBuffer } from '../../services/capture/scanning/ringInputBuffer';
import { createRingLineJoiner } from '../../services/capture/scanning/ringLineJoiner';
import { isVisibleFieldFocused, ringReader, useIsRingEnabled } from '../../store/ringInput';

const FOCUS_CHECK_INTERVAL_MS = 250;

/** One function per mounted field. Only the last field, that of the topmost modal, takes the focus. */
const focusRequests: (() => void)[] = [];

function restoreFocus(): void {
  if (!isVisibleFieldFocused()) focusRequests.at(-1)?.();
}

/**
 * The hidden field that a ring types into while no visible field has the focus; otherwise its Enter
 * would press a button. A `Modal` has its own focus, so each needs one too.
 */
export function RingScannerInput(): ReactElement | null {
  return useIsRingEnabled() ? <HiddenField /> : null;
}

function HiddenField(): ReactElement {
  const { t } = useTranslation('delivery');
  const inputRef = useRef<TextInput>(null);
  // On a phone, isFocused() is true after any focus() call, also one that the native view refused.
  const isFocusConfirmedRef = useRef(false);
  const [buffer] = useState(createRingInputBuffer);
  const [joiner] = useState(() => createRingLineJoiner(ringReader));

  useEffect(() => {
    function requestFocus(): void {
      if (isFocusConfirmedRef.current && inputRef.current?.isFocused()) return;
      // React Native ignores focus() on the field that it regards as focused.
      inputRef.current?.blur();
      inputRef.current?.focus();
    }
    focusRequests.push(requestFocus);
    setTimeout(restoreFocus);
    // Screen transitions, system dialogs and backgrounding can take the focus without a blur event.
    const focusTimer = setInterval(restoreFocus, FOCUS_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(focusTimer);
      focusRequests.splice(focusRequests.indexOf(requestFocus), 1);
    };
  }, []);

  function submitLine(submittedText?: string): void {
    const line = buffer.takeLine(submittedText);
    inputRef.current?.clear();
    if (line !== null) joiner.addLine(line);
  }

  function handleBlur(): void {
    const wasFocusConfirmed = isFocusConfirmedRef.current;
    isFocusConfirmedRef.current = false;
    if (buffer.hasUnreadText()) {
      // Some scanners end a code with Tab, which moves the focus instead of submitting.
      submitLine();
      inputRef.current?.focus();
    } else if (wasFocusConfirmed) {
      // Deferred, because a visible field that is taking the focus does not have it yet.
      setTimeout(restoreFocus);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      testID="ring-scanner-input"
      accessibilityLabel={t('scan.ringField')}
      style={styles.input}
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // With these types, no input method composes or rewrites the keystrokes.
      keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      // react-native-web does not read submitBehavior.
      blurOnSubmit={false}
      onChangeText={(text) => {
        buffer.recordText(text);
        joiner.recordKeystroke();
      }}
      onSubmitEditing={({ nativeEvent }) => submitLine(nativeEvent.text)}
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
