import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createCameraCodeFilter } from '../../services/capture/scanning/cameraCodeFilter';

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
  const [isNewCode] = useState(createCameraCodeFilter);
  // The decoding loop can keep its first handler, and can report a frame after unmounting.
  const onCodeRef = useRef<CameraViewfinderProps['onCode'] | null>(null);
  useEffect(() => {
    onCodeRef.current = onCode;
    return () => {
      onCodeRef.current = null;
    };
  }, [onCode]);

  const handleBarcode = useCallback(
    ({ raw, data }: BarcodeScanningResult) => {
      // On Android, `data` is a display value that can differ from the payload.
      const code = (raw ?? data).trim();
      if (code !== '' && isNewCode(code)) onCodeRef.current?.(code);
    },
    [isNewCode],
  );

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
