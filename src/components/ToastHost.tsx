import type { ReactElement } from 'react';
import { Easing, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography, COMPACT_FONT_SCALE, CompactTextScope } from './Typography';
import { Card } from './Card';
import { Icon } from './Icon';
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

const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
} as const;

function ToastCard({ tone, title, message, onPress }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" testID="toast" style={styles.container}>
      <Card
        tone={tone}
        onPress={() => {
          hideToast();
          onPress?.();
        }}
        style={styles.card}
      >
        <Icon name={TONE_ICONS[tone]} size={26} color={tone} />
        <View style={styles.text}>
          <Typography variant="button" weight="extrabold">
            {title}
          </Typography>
          {message !== undefined && (
            <Typography variant="footnote" numberOfLines={3}>
              {message}
            </Typography>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
      </Card>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && (
      <CompactTextScope>
        <ToastCard {...props} />
      </CompactTextScope>
    ),
};

/** Mount once, inside the signed-in tree, so that a lock removes a toast that shows user data. */
export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const headerScale = Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE);
  const top = useSafeAreaInsets().top + HEADER_CONTROLS_BOTTOM * headerScale;
  return (
    <View style={[styles.layer, { top }]}>
      <Toast
        type="card"
        config={TOAST_CONFIG}
        animationConfig={ANIMATION_CONFIG}
        topOffset={spacing.xxs}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  // Clipped, so that a toast does not cross the header's controls while it slides in either.
  layer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  container: { alignSelf: 'stretch', marginHorizontal: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: 12,
    boxShadow: shadows.overlay,
  },
  text: { flex: 1 },
}));
