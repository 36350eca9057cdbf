import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadNotificationCount } from '../store/sessionHooks';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography } from './Typography';
import { IconButton } from './IconButton';

const MAX_DISPLAYED_COUNT = 99;

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const { counter } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="round"
        accessibilityLabel={unreadCount > 0 ? t('bellLabel', { count: unreadCount }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.counter}>
          <Typography variant="badge" color={counter.text} maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ counter, radii }) => ({
  counter: {
    position: 'absolute',
    top: -3,
    right: -3,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: counter.fill,
    pointerEvents: 'none',
  },
}));
