import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DraftResumeBanner } from '../../../components/DraftResumeBanner';
import { IconButton } from '../../../components/IconButton';
import { CameraViewfinder } from '../../../components/scanner/CameraViewfinder';
import { useCameraAccess } from '../../../components/scanner/useCameraAccess';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { useCapture, useLocationState, useScanRun } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';
import type { StackScreenProps } from '../../../types/navigation';
import { CameraStage } from '../components/CameraStage';
import { ContinuousProgress } from '../components/ContinuousProgress';
import { GpsBadge } from '../components/GpsBadge';
import { RingStage } from '../components/RingStage';
import { ScanBlockedState } from '../components/ScanBlockedState';
import { ScanLayout } from '../components/ScanLayout';
import { ScanPanel } from '../components/ScanPanel';
import { ScanResultCard } from '../components/ScanResultCard';
import { useLocationProblem } from '../hooks/useLocationProblem';
import { useScanHandler } from '../hooks/useScanHandler';
import { useScannerMode } from '../hooks/useScannerMode';

export function ScanScreen({ route }: StackScreenProps<'Scan'>): ReactElement {
  const { orderId, draftId, stopOrderIds } = route.params ?? {};
  const { t } = useTranslation(['delivery', 'common']);
  const { externalLinks } = usePlatform();
  const isFocused = useIsFocused();
  const [scannerMode, setScannerMode] = useScannerMode();
  const capture = useCapture();
  const notice = useStore(capture.notices, (state) => state.notice);
  const isAddingReceipts = Boolean(draftId ?? stopOrderIds);
  const isRunning =
    useScanRun((run) => run.unattendedMethod !== null) && !orderId && !isAddingReceipts;
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleCode = useScanHandler();
  useFocusEffect(useCallback(() => capture.clearNotice, [capture]));

  useLocationWatch();
  const locationProblem = useLocationProblem();
  const isCameraMode = scannerMode === 'camera';
  // Android shows one permission dialog at a time, so the camera's waits for that of the location.
  const hasLocationAccess = useLocationState(({ access }) => access === 'granted');
  const cameraAccess = useCameraAccess(isCameraMode && hasLocationAccess);
  const isCameraOn =
    isFocused &&
    hasLocationAccess &&
    isCameraMode &&
    cameraAccess === 'granted' &&
    !hasCameraFailed;
  const showsRun = isRunning && !locationProblem;
  if (isTorchOn && !isCameraOn) setIsTorchOn(false);

  function renderStage(): ReactElement {
    if (locationProblem) {
      const { action, ...text } = locationProblem;
      return (
        <>
          {notice && <ScanResultCard notice={notice} variant="compact" />}
          <ScanBlockedState icon="location-outline" {...text} primaryAction={action} />
        </>
      );
    }
    if (!isCameraMode) return <RingStage notice={notice} isContinuous={isRunning} />;
    if (cameraAccess !== 'denied' && !hasCameraFailed) return <CameraStage notice={notice} />;
    const problem = hasCameraFailed ? 'cameraFailed' : 'cameraDenied';
    return (
      <>
        {notice && <ScanResultCard notice={notice} variant="compact" />}
        <ScanBlockedState
          icon="camera-outline"
          title={t(`scan.${problem}`)}
          message={t(`scan.${problem}Advice`)}
          primaryAction={{ label: t('scan.useRing'), onPress: () => setScannerMode('ring') }}
          secondaryAction={
            hasCameraFailed
              ? { label: t('common:actions.retry'), onPress: () => setHasCameraFailed(false) }
              : {
                  label: t('common:actions.openSettings'),
                  onPress: () => void externalLinks.openAppSettings(),
                }
          }
        />
      </>
    );
  }

  return (
    <ScanLayout
      title={t(isRunning ? 'continuous.title' : isAddingReceipts ? 'scan.addTitle' : 'scan.title')}
      subtitle={isCameraOn && !isRunning ? t('scan.cameraHint') : undefined}
      status={showsRun && <GpsBadge />}
      isOverlay={isCameraMode && !locationProblem}
      preview={
        isCameraOn && (
          <CameraViewfinder
            isTorchOn={isTorchOn}
            onCode={(code) => handleCode(code, 'camera')}
            onMountError={() => setHasCameraFailed(true)}
          />
        )
      }
      headerAction={
        isCameraOn && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            variant="overlay"
            selected={isTorchOn}
            accessibilityLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      panel={!locationProblem && <ScanPanel {...route.params} />}
    >
      {showsRun && <ContinuousProgress hasViewfinder={isCameraMode} />}
      {renderStage()}
      {showsRun && <DraftResumeBanner compact />}
    </ScanLayout>
  );
}
