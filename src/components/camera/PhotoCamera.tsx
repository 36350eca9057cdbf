import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraPicture } from '../../platform/inAppCamera';
import { useTouchObserver } from '../../store/ActivityContext';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { RingScannerInput } from '../scanner/RingScannerInput';
import { Touchable } from '../Touchable';
import { CompactTextScope, Typography } from '../Typography';

// Android takes the nearest supported size. Its default, the sensor's, decodes to a 50 MB bitmap.
const PICTURE_SIZE = '1280x960';
const PICTURE_QUALITY = 0.9;

type CameraStatus = 'starting' | 'start_failed' | 'ready' | 'capturing' | 'capture_failed';

interface PhotoCameraProps {
  /** Receives null when the user closes the camera without a picture. */
  onClose: (picture: CameraPicture | null) => void;
}

export function PhotoCamera({ onClose }: PhotoCameraProps): ReactElement {
  const { t } = useTranslation();
  const { scanner } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const observeTouch = useTouchObserver();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Before onCameraReady, takePictureAsync never settles on Android.
  const canCapture = status === 'ready' || status === 'capture_failed';

  function takePicture(): void {
    setStatus('capturing');
    cameraRef.current
      ?.takePictureAsync({ quality: PICTURE_QUALITY })
      .then(onClose, () => setStatus('capture_failed'));
  }

  return (
    <CompactTextScope>
      <View
        testID="photo-camera"
        onStartShouldSetResponderCapture={observeTouch}
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar style="light" />
        <RingScannerInput />
        <View style={styles.header}>
          <IconButton
            icon="close"
            variant="overlay"
            style={styles.control}
            accessibilityLabel={t('actions.close')}
            onPress={() => onClose(null)}
          />
          <Typography role="heading" variant="barTitle" color={scanner.text}>
            {t('photoCamera.title')}
          </Typography>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            variant="overlay"
            style={!isTorchOn && styles.control}
            selected={isTorchOn}
            disabled={!canCapture}
            accessibilityLabel={t(isTorchOn ? 'photoCamera.torchOff' : 'photoCamera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View style={styles.preview}>
          {status !== 'start_failed' && (
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              facing="back"
              pictureSize={PICTURE_SIZE}
              enableTorch={isTorchOn}
              onCameraReady={() => setStatus('ready')}
              onMountError={() => setStatus('start_failed')}
            />
          )}
          {status === 'start_failed' && (
            <Notice
              tone="danger"
              icon="videocam-off-outline"
              message={t('photoCamera.startFailed')}
              action={{ label: t('actions.retry'), onPress: () => setStatus('starting') }}
            />
          )}
          {status === 'capture_failed' && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              message={t('photoCamera.captureFailed')}
            />
          )}
        </View>
        <View style={styles.footer}>
          <Typography variant="footnote" color={scanner.textSecondary} align="center">
            {t('photoCamera.hint')}
          </Typography>
          <Touchable
            testID="photo-shutter"
            consumesDoubleTap
            aria-label={t('photoCamera.shutter')}
            disabled={!canCapture}
            onPress={takePicture}
            style={[styles.shutter, !canCapture && styles.disabled]}
          >
            <View style={styles.shutterCore}>
              {status === 'capturing' && <ActivityIndicator aria-hidden color={scanner.onText} />}
            </View>
          </Touchable>
        </View>
      </View>
    </CompactTextScope>
  );
}

const useStyles = createThemedStyles(({ opacity, radii, scanner, spacing }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: scanner.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  control: { backgroundColor: scanner.track },
  preview: {
    flexShrink: 1,
    width: '100%',
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    backgroundColor: scanner.track,
  },
  footer: { alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xl },
  shutter: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: scanner.text,
  },
  shutterCore: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: scanner.text,
  },
  disabled: { opacity: opacity.disabled },
}));
