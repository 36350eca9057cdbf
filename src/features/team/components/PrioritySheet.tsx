import type { Priority } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components/ChoiceSheet';

const PRIORITY_OPTIONS = [
  { value: 'high', icon: 'arrow-up' },
  { value: 'normal', icon: 'remove' },
  { value: 'low', icon: 'arrow-down' },
] as const;

interface PrioritySheetProps {
  visible: boolean;
  value: Priority | null;
  onSelect: (priority: Priority) => void;
  onClose: () => void;
}

export function PrioritySheet(props: PrioritySheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  return (
    <ChoiceSheet
      {...props}
      title={t('priority.action')}
      options={PRIORITY_OPTIONS.map((option) => ({
        ...option,
        label: t(`common:priority.${option.value}`),
      }))}
    />
  );
}
