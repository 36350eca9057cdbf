import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  createCameraCodeFilter,
  type CameraCodeFilter,
} from '../../services/capture/scanning/cameraCodeFilter';
import { useCapture } from '../../store/captureHooks';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface CameraViewfinderProps {
  isTorchOn?: boolean;
  onCode: (code: string) => void;
  onMountError?: () => void;
}

/**
 * Fills its parent and reports each QR code once per appearance. Mount it only with camera
 * permission and on the focused screen, because on Android each camera view unbinds the others.
 */
export function CameraViewfinder({
  isTorchOn = false,
  onCode,
  onMountError,
}: CameraViewfinderProps): ReactElement {
  const { codes } = useCapture();
  // The decoding loop can keep its first handler, and can report a frame after unmounting.
  const filterRef = useRef<CameraCodeFilter>(null);
  const handleCode = useEffectEvent(onCode);
  useEffect(() => {
    const filter = createCameraCodeFilter({
      isRouteCode: (code) => codes.isRouteCode(code, 'camera'),
      onCode: (code) => handleCode(code),
    });
    filterRef.current = filter;
    return () => {
      filter.dispose();
      filterRef.current = null;
    };
  }, [codes]);

  function handleBarcode({ raw, data }: BarcodeScanningResult): void {
    // On Android, `data` is a display value that can differ from the payload.
    const code = (raw ?? data).trim();
    if (code !== '') filterRef.current?.recordCode(code);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onMountError}
    />
  );
}
