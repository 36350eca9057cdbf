import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed state. Its role is `button` unless one is given. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={pressableProps.accessibilityRole ? undefined : 'button'}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ opacity }) => ({ pressed: { opacity: opacity.pressed } }));
