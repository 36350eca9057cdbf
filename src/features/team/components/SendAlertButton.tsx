import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useProfile } from '../../../store/sessionHooks';

interface SendAlertButtonProps {
  courierId?: string;
  zoneId?: string;
  variant?: 'round';
}

export function SendAlertButton({
  variant,
  ...recipient
}: SendAlertButtonProps): ReactElement | null {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  if (useProfile().readOnly) return null;
  return (
    <IconButton
      icon="megaphone-outline"
      variant={variant}
      accessibilityLabel={t('alert.title')}
      onPress={() => navigation.navigate('SendAlert', recipient)}
    />
  );
}
