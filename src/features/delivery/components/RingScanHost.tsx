import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RingScannerInput } from '../../../components/scanner/RingScannerInput';
import { useFeedback } from '../../../hooks/useFeedback';
import { SOUND_BY_NOTICE_TYPE, type ScanNotice } from '../../../services/capture/scanNotices';
import { useCapture } from '../../../store/captureHooks';
import { useRingScans } from '../../../store/ringInput';
import { displayToast } from '../../../store/toast';
import { useScanHandler } from '../hooks/useScanHandler';
import { useScanNoticeContent } from '../hooks/useScanNoticeContent';

/** These can arise after the courier has left Scan. */
const DELAYED_NOTICE_TYPES: ScanNotice['type'][] = [
  'location_lost',
  'not_saved',
  'saved_out_of_zone',
  'saved_for_review',
];

/** Takes the ring's codes on every screen of a courier, and plays the sound of every scan. */
export function RingScanHost(): ReactElement {
  const navigation = useNavigation();
  const capture = useCapture();
  const playFeedback = useFeedback();
  const getContent = useScanNoticeContent();
  const handleCode = useScanHandler();
  useRingScans((code) => handleCode(code, 'ring'));

  const announceNotice = useEffectEvent((notice: ScanNotice) => {
    playFeedback(SOUND_BY_NOTICE_TYPE[notice.type]);
    const { tone, title, message } = getContent(notice);
    const screenName = navigation.getState()?.routes.at(-1)?.name;
    if (
      screenName !== 'Scan' &&
      screenName !== 'Proof' &&
      DELAYED_NOTICE_TYPES.includes(notice.type)
    ) {
      displayToast({ tone, title, message });
    } else {
      AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`);
    }
  });
  useEffect(() => capture.onAnnouncement((notice) => announceNotice(notice)), [capture]);

  return <RingScannerInput />;
}
