import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { NewPinForm } from '../../../components/NewPinForm';
import { SettingsRow } from './SettingsRow';

export function PinSettingsRow(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <SettingsRow
        icon="keypad-outline"
        label={t('pin.change')}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        visible={isDialogOpen}
        title={t('pin.change')}
        message={t('pin.description')}
        onClose={closeDialog}
      >
        <NewPinForm onClose={closeDialog} />
        <Button variant="outlined" label={t('common:actions.cancel')} onPress={closeDialog} />
      </Dialog>
    </>
  );
}
