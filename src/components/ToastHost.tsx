import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { hideToast } from './toast';
import type { ToastContent } from './toast';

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
          <AppText variant="button" weight="extrabold">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="footnote" numberOfLines={3}>
              {message}
            </AppText>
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
    isVisible && <ToastCard {...props} />,
};

/** Mount once, inside the signed-in tree, so that a lock removes a toast that shows user data. */
export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  return (
    <Toast type="card" config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.xs} />
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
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
