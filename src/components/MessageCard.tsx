import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
  return (
    <View role="alert" testID={testID} style={styles.container}>
      <Card tone={tone} onPress={onPress} style={styles.card}>
        <View style={styles.row}>
          <Icon name={icon} size={26} color={tone} />
          <View style={styles.text}>
            <Typography variant="button" weight="extrabold">
              {title}
            </Typography>
            {message !== undefined && (
              <Typography variant="footnote" numberOfLines={maxMessageLines}>
                {message}
              </Typography>
            )}
          </View>
          {accessory}
        </View>
        {footer}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  container: { alignSelf: 'stretch', marginTop: spacing.xxs, marginHorizontal: spacing.sm },
  card: { gap: spacing.xs, padding: spacing.sm, borderRadius: 12, boxShadow: shadows.overlay },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
}));
