import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { useToneStyles } from '../theme/colorStyles';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone?: ToneName;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  style,
  testID,
}: NoticeProps): ReactElement {
  const { fill, border } = useToneStyles()[tone];
  const styles = useNoticeStyles();
  const isTextLarge = useIsTextLarge();
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, !isTextLarge && styles.inlineAction]}
    >
      <Typography variant="label" weight="bold" color={tone} align="right">
        {action.label}
      </Typography>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, fill, border, style]}
    >
      {icon && <Icon name={icon} color={tone} />}
      <View style={styles.text}>
        {title !== undefined && (
          <Typography variant="label" weight="bold" color={tone}>
            {title}
          </Typography>
        )}
        {message !== undefined && (
          <Typography variant="footnote" color={tone}>
            {message}
          </Typography>
        )}
        {isTextLarge && actionButton}
      </View>
      {!isTextLarge && actionButton}
    </View>
  );
}

export const useNoticeStyles = createThemedStyles(({ sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: 12,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  inlineAction: { maxWidth: '35%' },
}));
