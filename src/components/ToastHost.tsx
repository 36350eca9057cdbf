import type { ReactElement, ReactNode } from 'react';
import { Easing, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_FONT_SCALE, CompactTextScope } from './Typography';
import { Icon } from './Icon';
import { MessageCard } from './MessageCard';
import { hideToast } from '../store/toast';
import type { ToastContent } from '../store/toast';

// The lowest edge of any header's controls, from the safe area: a title over a two-line subtitle.
const HEADER_CONTROLS_BOTTOM = 76;

// Android animates a toast on the JavaScript thread, where the default spring delays the next action.
// The exit has nothing to show, because a hidden toast has no content.
const ANIMATION_CONFIG = {
  enter: { type: 'timing', duration: 200, easing: Easing.out(Easing.cubic) },
  exit: { type: 'timing', duration: 0 },
} as const;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && (
      <MessageCard
        {...props}
        testID="toast"
        maxMessageLines={3}
        accessory={props.onPress && <Icon name="chevron-forward" size={18} color={props.tone} />}
        onPress={() => {
          hideToast();
          props.onPress?.();
        }}
      />
    ),
};

/**
 * Mount once, inside the signed-in tree, so that a lock removes a toast that shows user data.
 * `children` are lasting messages, which a toast appears below and never replaces.
 */
export function ToastHost({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const headerScale = Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE);
  const insets = useSafeAreaInsets();
  const top = insets.top + HEADER_CONTROLS_BOTTOM * headerScale;
  return (
    <View style={[styles.layer, { top, bottom: insets.bottom }]}>
      <CompactTextScope>
        {children}
        <View style={styles.toastArea}>
          <Toast
            type="card"
            config={TOAST_CONFIG}
            animationConfig={ANIMATION_CONFIG}
            topOffset={0}
          />
        </View>
      </CompactTextScope>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  layer: { position: 'absolute', right: 0, left: 0, pointerEvents: 'box-none' },
  // Clipped, so that a toast does not cross the header's controls while it slides in either.
  toastArea: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
}));
