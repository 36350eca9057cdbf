import type { Visit } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useLanguage } from '../../i18n/i18n';
import { useUserSession } from '../../store/UserSessionProvider';
import { Button } from '../Button';

interface CertificateButtonProps {
  visit: Visit;
  receiptNumber: string;
  variant: 'primary' | 'text';
}

export function CertificateButton({
  visit,
  receiptNumber,
  variant,
}: CertificateButtonProps): ReactElement {
  const { t } = useTranslation('team');
  const language = useLanguage();
  const { supervision, sync } = useUserSession();
  const { shareFile, isSharing } = useFileSharing(async () => {
    const content = await supervision.downloadCertificate(visit, language);
    // Recorded first, because the session can lock while another app is in front.
    await sync.recordAudit('certificate.shared', visit.id);
    return {
      content,
      fileName: `${t('certificate.fileName')}-${receiptNumber}.pdf`,
      mimeType: 'application/pdf',
      dialogTitle: t('certificate.action'),
    };
  }, t('certificate.failed'));
  return (
    <Button
      variant={variant}
      icon="share-outline"
      label={t('certificate.action')}
      loading={isSharing}
      onPress={shareFile}
    />
  );
}
