import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import type { ProofDraft } from '../../../services/capture/draft';
import type { ScanNotice } from '../../../services/capture/scanNotices';
import { useCapture } from '../../../store/captureHooks';
import { useScanNoticeContent } from '../hooks/useScanNoticeContent';
import { ScanOfferCard } from './ScanOfferCard';

/** The form or its offer already shows these. */
const IMPLIED_NOTICE_TYPES: ScanNotice['type'][] = [
  'offered',
  'rescanned',
  'matched',
  'needs_proof',
];

/** The answer to a ring scan made while Proof is open. */
export function ProofScanFeedback({ draft }: { draft: ProofDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const capture = useCapture();
  const getContent = useScanNoticeContent();
  const offer = useStore(capture.offers, (state) => state.offer);
  const [notice, setNotice] = useState<ScanNotice | null>(null);

  useEffect(
    () =>
      capture.onAnnouncement((nextNotice) => {
        const isShown = navigation.isFocused() && !IMPLIED_NOTICE_TYPES.includes(nextNotice.type);
        setNotice(isShown ? nextNotice : null);
      }),
    [capture, navigation],
  );

  return (
    <>
      {notice && (
        <Notice
          testID="proof-scan-result"
          action={{ label: t('actions.close'), onPress: () => setNotice(null) }}
          {...getContent(notice)}
        />
      )}
      {offer?.draftId === draft.id && <ScanOfferCard offer={offer} draft={draft} />}
    </>
  );
}
