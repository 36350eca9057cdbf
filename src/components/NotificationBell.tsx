import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      variant="round"
      accessibilityLabel={t('title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
