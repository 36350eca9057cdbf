import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useCertificateSharing } from '../hooks/useCertificateSharing';

interface CertificateButtonProps {
  deliveryId: string;
  receiptNumber: string;
  variant: 'primary' | 'text';
}

export function CertificateButton({
  deliveryId,
  receiptNumber,
  variant,
}: CertificateButtonProps): ReactElement {
  const { t } = useTranslation('team');
  const { shareCertificate, isSharing } = useCertificateSharing(deliveryId, receiptNumber);
  return (
    <Button
      variant={variant}
      icon="share-outline"
      label={t('certificate.action')}
      loading={isSharing}
      onPress={shareCertificate}
    />
  );
}
