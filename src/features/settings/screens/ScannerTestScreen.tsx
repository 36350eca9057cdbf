import { SCAN_METHODS, type ScanMethod } from '@constancia/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { CameraViewfinder } from '../../../components/scanner/CameraViewfinder';
import { ScanFrame } from '../../../components/scanner/ScanFrame';
import { useCameraAccess } from '../../../components/scanner/useCameraAccess';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useCorrectionCause } from '../../../hooks/useCorrectionCause';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFeedback } from '../../../hooks/useFeedback';
import { NO_CORRECTION } from '../../../services/capture/scanning/scannerCorrection';
import { useRecordActivity } from '../../../store/ActivityContext';
import { useCapture } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';
import { useRingScans } from '../../../store/ringInput';
import { useSettings } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import { SCAN_METHOD_ICONS } from '../components/ScannerSettings';
import { ScannerTestResult } from '../components/ScannerTestResult';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

function CameraPreview({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { externalLinks } = usePlatform();
  const showErrorToast = useErrorToast();
  const access = useCameraAccess(true);
  const isFocused = useIsFocused();
  const [hasMountError, setHasMountError] = useState(false);

  if (access === 'denied' || hasMountError) {
    return (
      <Card padded={false}>
        <EmptyState
          icon="videocam-off-outline"
          tone="warning"
          title={t('scannerTest.cameraUnavailable')}
          message={t('scannerTest.cameraHint')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => void externalLinks.openAppSettings().catch(showErrorToast),
          }}
        />
      </Card>
    );
  }
  return (
    <View style={styles.preview}>
      {access === 'granted' && isFocused && (
        <CameraViewfinder onCode={onCode} onMountError={() => setHasMountError(true)} />
      )}
      <View>
        <ScanFrame size={200} />
      </View>
    </View>
  );
}

export function ScannerTestScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'delivery']);
  const playFeedback = useFeedback();
  const isFocused = useIsFocused();
  const recordActivity = useRecordActivity();
  const currentMode = useSettings((settings) => settings.scannerMode);
  const updateSettings = useUpdateSettings();
  const { codes } = useCapture();
  const correctionCause = useCorrectionCause()(useStore(codes.correction));
  const showErrorToast = useErrorToast();
  const [scan, setScan] = useState<{ code: string; scanMethod: ScanMethod } | null>(null);

  function handleCode(code: string, scanMethod: ScanMethod): void {
    recordActivity();
    playFeedback(codes.matchCode(code, scanMethod).order ? 'success' : 'warning');
    setScan({ code, scanMethod });
  }
  useRingScans((code) => handleCode(code, 'ring'), isFocused);

  return (
    <StackScreenLayout title={t('scannerTest.title')}>
      <SegmentedControl
        accessibilityLabel={t('scannerMode.label')}
        options={SCAN_METHODS.map((value) => ({
          value,
          label: t(`common:scanMethod.${value}`),
          icon: SCAN_METHOD_ICONS[value],
        }))}
        value={currentMode}
        onChange={(scannerMode) => {
          setScan(null);
          updateSettings({ scannerMode });
        }}
      />
      {currentMode === 'camera' ? (
        <CameraPreview onCode={(code) => handleCode(code, 'camera')} />
      ) : (
        <Card padded={false}>
          <EmptyState
            icon="barcode-outline"
            title={t('common:scanMethod.ring')}
            message={scan === null ? t('delivery:scan.ringPairing') : undefined}
          />
        </Card>
      )}
      {scan === null ? (
        <Notice
          tone="info"
          icon="qr-code-outline"
          title={t('scannerTest.waiting')}
          message={t('scannerTest.waitingMessage')}
        />
      ) : (
        <ScannerTestResult {...scan} />
      )}
      {correctionCause !== '' && (
        <Notice
          tone="neutral"
          icon="construct-outline"
          title={t('delivery:correction.active')}
          message={correctionCause}
          action={{
            label: t('delivery:correction.remove'),
            onPress: () => void codes.setCorrection(NO_CORRECTION).catch(showErrorToast),
          }}
        />
      )}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ radii, scanner }) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 280,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: scanner.background,
  },
}));
