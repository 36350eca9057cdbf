import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinForm } from '../../../components/NewPinForm';
import { AuthHeading } from '../components/AuthHeading';
import { AuthScreenLayout } from '../components/AuthScreenLayout';

export function ChoosePinScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthScreenLayout
      description={t('pin.description')}
      header={<AuthHeading icon="keypad-outline" title={t('pin.title')} />}
    >
      <NewPinForm onClose={onClose} />
    </AuthScreenLayout>
  );
}
