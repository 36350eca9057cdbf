import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftResumeBanner } from '../../../components/DraftResumeBanner';
import { IconButton } from '../../../components/IconButton';
import { CameraViewfinder } from '../../../components/scanner/CameraViewfinder';
import { RingScannerInput } from '../../../components/scanner/RingScannerInput';
import { useCameraAccess } from '../../../components/scanner/useCameraAccess';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import type { UnattendedMethod } from '../../../services/capture/continuousScanning';
import { useLocationState } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';
import type { StackScreenProps } from '../../../types/navigation';
import { CameraStage } from '../components/CameraStage';
import { ContinuousProgress } from '../components/ContinuousProgress';
import { RingStage } from '../components/RingStage';
import { ScanBlockedState } from '../components/ScanBlockedState';
import { ScanLayout } from '../components/ScanLayout';
import { ScanPanel } from '../components/ScanPanel';
import { ScanResultCard } from '../components/ScanResultCard';
import { useLocationSettings } from '../hooks/useLocationSettings';
import { useScanHandler } from '../hooks/useScanHandler';
import { useScannerMode } from '../hooks/useScannerMode';

export function ScanScreen(props: StackScreenProps<'Scan'>): ReactElement {
  const { orderId, draftId } = props.route.params ?? {};
  const { t } = useTranslation(['delivery', 'common']);
  const { externalLinks } = usePlatform();
  const isFocused = useIsFocused();
  const [scannerMode, setScannerMode] = useScannerMode();
  const [unattendedMethod, setUnattendedMethod] = useState<UnattendedMethod | null>(null);
  const [hasRingInput, setHasRingInput] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleCode, notice, lastOrder, deliveredCount } = useScanHandler(props, unattendedMethod);

  useLocationWatch();
  const { blockedAccess, openSettings, checkAgain } = useLocationSettings();
  const isCameraMode = scannerMode === 'camera';
  // Android shows one permission dialog at a time, so the camera's waits for that of the location.
  const hasLocationAccess = useLocationState(({ access }) => access === 'granted');
  const cameraAccess = useCameraAccess(isCameraMode && hasLocationAccess);
  const isCameraOn = isFocused && isCameraMode && cameraAccess === 'granted' && !hasCameraFailed;
  if (isTorchOn && !isCameraOn) setIsTorchOn(false);

  const title = t(draftId !== undefined && orderId === undefined ? 'scan.addTitle' : 'scan.title');
  if (blockedAccess) {
    return (
      <ScanLayout title={title} isOverlay={false}>
        <ScanBlockedState
          icon="location-outline"
          title={t(`location.${blockedAccess}`)}
          message={t(`location.${blockedAccess}Advice`)}
          primaryAction={{ label: t('common:actions.openSettings'), onPress: openSettings }}
          secondaryAction={{ label: t('location.checkAgain'), onPress: checkAgain }}
        />
      </ScanLayout>
    );
  }

  function renderStage(): ReactElement {
    if (!isCameraMode) {
      return (
        <RingStage
          notice={notice}
          hasRingInput={hasRingInput}
          isContinuous={unattendedMethod !== null}
        />
      );
    }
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
      title={title}
      subtitle={isCameraOn ? t('scan.cameraHint') : undefined}
      isOverlay={isCameraMode}
      scanners={
        <>
          {isCameraOn && (
            <CameraViewfinder
              isTorchOn={isTorchOn}
              onCode={(code) => handleCode(code, 'camera')}
              onMountError={() => setHasCameraFailed(true)}
            />
          )}
          {isFocused && (
            <RingScannerInput
              accessibilityLabel={t('scan.ringField')}
              onCode={(code) => {
                setHasRingInput(true);
                handleCode(code, 'ring');
              }}
            />
          )}
        </>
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
      panel={
        <ScanPanel
          orderId={orderId}
          draftId={draftId}
          unattendedMethod={unattendedMethod}
          onUnattendedMethodChange={setUnattendedMethod}
        />
      }
    >
      {unattendedMethod && (
        <ContinuousProgress deliveredCount={deliveredCount} lastOrder={lastOrder} />
      )}
      {renderStage()}
      {unattendedMethod && <DraftResumeBanner returnsToScan />}
    </ScanLayout>
  );
}
