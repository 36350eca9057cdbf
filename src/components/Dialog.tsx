import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTouchObserver } from '../store/ActivityContext';
import type { ToneName } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RingScannerInput } from './scanner/RingScannerInput';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Called by Android's back button. The backdrop ignores presses, so typed text is not lost. */
  onClose: () => void;
  children?: ReactNode;
  actions?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  icon,
  tone,
  onClose,
  children,
  actions,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const observeTouch = useTouchObserver();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onStartShouldSetResponderCapture={observeTouch}
        style={styles.backdrop}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.dialog} onAccessibilityEscape={onClose}>
            <RingScannerInput />
            <View style={styles.header}>
              {icon && <IconCircle icon={icon} tone={tone} size={56} />}
              <Typography role="heading" variant="heading" align="center">
                {title}
              </Typography>
              {message !== undefined && (
                <Typography variant="small" color="secondary" align="center">
                  {message}
                </Typography>
              )}
            </View>
            {children}
            {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    marginVertical: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  header: { alignItems: 'center', gap: spacing.xs },
  actions: { gap: spacing.xs },
}));
