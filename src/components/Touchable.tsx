import { useId, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 32;

export interface DoubleTapProps {
  /**
   * For a control that removes itself or its screen: the second tap of a double tap then does not
   * reach whichever control takes its position.
   */
  consumesDoubleTap?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'style'>, DoubleTapProps {
  style?: StyleProp<ViewStyle>;
}

interface Tap {
  controlId: string;
  x: number;
  y: number;
  timeMs: number;
}

let lastConsumingTap: Tap | undefined;

// Uses the input's own time, because rendering the next screen can delay its handler.
function readTap(controlId: string, { nativeEvent, timeStamp }: GestureResponderEvent): Tap {
  return {
    controlId,
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    timeMs: nativeEvent.timestamp ?? timeStamp,
  };
}

function isMisdirectedTap(first: Tap, second: Tap): boolean {
  return (
    second.controlId !== first.controlId &&
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE
  );
}

/** Returns false for a tap that an earlier one consumes. */
function recordTap(tap: Tap, consumesDoubleTap: boolean): boolean {
  if (lastConsumingTap && isMisdirectedTap(lastConsumingTap, tap)) return false;
  lastConsumingTap = consumesDoubleTap ? tap : undefined;
  return true;
}

/** A `Pressable` with the app's pressed state. Its role is `button` unless one is given. */
export function Touchable({
  style,
  consumesDoubleTap = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const controlId = useId();
  return (
    <Pressable
      role={pressableProps.accessibilityRole ? undefined : 'button'}
      {...pressableProps}
      onPress={(event) => {
        if (!event?.nativeEvent || recordTap(readTap(controlId, event), consumesDoubleTap))
          onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ opacity }) => ({ pressed: { opacity: opacity.pressed } }));
