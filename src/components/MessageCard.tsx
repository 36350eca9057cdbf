import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ToastContent } from '../store/toast';
import { createThemedStyles } from '../theme/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
} as const;

interface MessageCardProps extends ToastContent {
  icon?: IconName;
  maxMessageLines?: number;
  /** Placed after the text. */
  accessory?: ReactNode;
  /** Placed under the text. */
  footer?: ReactNode;
  testID: string;
}

/** A message over the screen: a toast, or one that `ToastHost` keeps above the toasts. */
export function MessageCard({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  maxMessageLines,
  accessory,
  footer,
  onPress,
  testID,
}: MessageCardProps): ReactElement {
  const styles = useStyles();
  // On a small screen the text scrolls, so that the footer's button stays in view.
  const TextContainer = footer ? ScrollView : View;
  return (
    <View role="alert" testID={testID} style={styles.container}>
      <Card tone={tone} onPress={onPress} style={styles.card}>
        <View style={styles.row}>
          <Icon name={icon} size={26} color={tone} />
          <TextContainer style={[styles.text, Boolean(footer) && styles.scrollingText]}>
            <Typography variant="button" weight="extrabold">
              {title}
            </Typography>
            {message !== undefined && (
              <Typography variant="footnote" numberOfLines={maxMessageLines}>
                {message}
              </Typography>
            )}
          </TextContainer>
          {accessory}
        </View>
        {footer}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  container: {
    flexShrink: 1,
    alignSelf: 'stretch',
    marginTop: spacing.xxs,
    marginHorizontal: spacing.sm,
  },
  card: {
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: 12,
    boxShadow: shadows.overlay,
  },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  scrollingText: { alignSelf: 'stretch' },
}));
