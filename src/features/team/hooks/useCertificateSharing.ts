import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../i18n/errorText';
import { useLanguage } from '../../../i18n/i18n';
import { usePlatform } from '../../../store/PlatformContext';
import { displayToast } from '../../../store/toast';
import { useUserSession } from '../../../store/UserSessionProvider';

export function useCertificateSharing(
  deliveryId: string,
  receiptNumber: string,
): { shareCertificate: () => void; isSharing: boolean } {
  const { t } = useTranslation('team');
  const getErrorText = useErrorText();
  const language = useLanguage();
  const session = useUserSession();
  const { fileSharing } = usePlatform();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = await session.supervision.downloadCertificate(deliveryId, language);
      // Recorded first, because the session can lock while another app is in front.
      await session.sync.recordAudit('certificate.shared', deliveryId);
      await fileSharing.shareFile({
        content,
        // A receipt number can contain a path separator.
        fileName: `${t('certificate.fileName')}-${receiptNumber.replace(/[^\w-]/g, '_')}.pdf`,
        mimeType: 'application/pdf',
        dialogTitle: t('certificate.action'),
      });
    },
    onError: (error) =>
      displayToast({
        tone: 'danger',
        title: t('certificate.failed'),
        message: getErrorText(error),
      }),
  });
  return { shareCertificate: mutate, isSharing: isPending };
}
