import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreenLayout } from '../../../components/StackScreenLayout';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  return <StackScreenLayout title={t('actions.details')} />;
}
