import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { MessageCard } from '../../../components/MessageCard';
import { useIsUpdateRequired } from '../../../hooks/useIsUpdateRequired';

/** Asks once in each session. It blocks nothing, because work at a door must stay recordable. */
export function UpdateRequest(): ReactElement | null {
  const { t } = useTranslation('sync');
  const isBelowMinimumVersion = useIsUpdateRequired();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isBelowMinimumVersion || isDismissed) return null;
  return (
    <MessageCard
      testID="update-request"
      tone="info"
      icon="arrow-up-circle"
      title={t('update.title')}
      message={t('update.message')}
      footer={
        <Button
          compact
          variant="outlined"
          label={t('dismiss')}
          onPress={() => setIsDismissed(true)}
        />
      }
    />
  );
}
