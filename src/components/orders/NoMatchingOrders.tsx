import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function NoMatchingOrders({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <EmptyState
      icon="search-outline"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.showAll'), onPress: onClear }}
    />
  );
}
