import { MAX_PHOTO_COUNT } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { logFailure } from '../services/tasks/failureLog';
import { useCapture } from '../store/captureHooks';
import { usePlatform } from '../store/PlatformContext';
import { createThemedStyles, useTheme } from '../theme/theme';
import { PhotoTile } from './evidence/PhotoTile';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TILE_SIZE = 76;

interface DraftPhotosProps {
  draftId: string;
  photoPaths: string[];
  /** True from the tap until the photo is stored. The form must not be submitted meanwhile. */
  isCapturing: boolean;
  onCapturingChange: (isCapturing: boolean) => void;
}

export function DraftPhotos({
  draftId,
  photoPaths,
  isCapturing,
  onCapturingChange,
}: DraftPhotosProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const { colors, scanner } = useTheme();
  const styles = useStyles();
  const capture = useCapture();
  const { externalLinks } = usePlatform();
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);
  // The draft lists a new photo before its row is written, and a visible photo must survive a crash.
  const [pathsBeforeCapture, setPathsBeforeCapture] = useState<string[] | null>(null);
  const storedPaths = photoPaths.filter((path) => pathsBeforeCapture?.includes(path) ?? true);

  async function takePhoto(): Promise<void> {
    onCapturingChange(true);
    setPathsBeforeCapture(photoPaths);
    try {
      setFailure((await capture.addPhoto(draftId)) === 'denied' ? 'denied' : null);
    } catch (error) {
      logFailure(`addPhoto with draftId=${draftId}`, error);
      setFailure('failed');
    }
    setPathsBeforeCapture(null);
    onCapturingChange(false);
  }

  return (
    <View style={styles.section}>
      <SectionLabel
        label={t('photos.label', { photoCount: storedPaths.length, maxCount: MAX_PHOTO_COUNT })}
      />
      <View style={styles.tiles}>
        {storedPaths.map((path, index) => (
          <View key={path}>
            <PhotoTile paths={storedPaths} index={index} size={TILE_SIZE} />
            <Touchable
              testID="remove-photo"
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => void capture.removePhoto(draftId, path)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color={scanner.text} />
              </View>
            </Touchable>
          </View>
        ))}
        {storedPaths.length < MAX_PHOTO_COUNT && (
          <Touchable
            testID="add-photo"
            aria-label={t('photos.addLabel')}
            aria-busy={isCapturing}
            disabled={isCapturing}
            onPress={() => void takePhoto()}
            style={styles.addTile}
          >
            {isCapturing ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="camera-outline" size={26} color="accent" />
            )}
            <Typography variant="caption" weight="bold" color="accent">
              {t('photos.add')}
            </Typography>
          </Touchable>
        )}
      </View>
      {failure === 'failed' && <FieldError message={t('photos.failed')} />}
      {failure === 'denied' && (
        <Notice
          icon="camera-outline"
          message={t('photos.denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => void externalLinks.openAppSettings(),
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, scanner, sizes, spacing, tones }) => ({
  section: { gap: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  addTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xxs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.neutral.solid,
  },
  // Overhangs the corner, so that a tap on the middle of the photo opens it.
  removeTarget: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: scanner.track },
}));
