import { MAX_PHOTO_COUNT } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { PhotoTile } from './evidence/PhotoTile';
import { Icon } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TILE_SIZE = 76;

interface DraftPhotosProps {
  photoPaths: string[];
  isCapturing: boolean;
  isRequired?: boolean;
  onAdd: () => void;
  onRemove: (path: string) => void;
}

export function DraftPhotos({
  photoPaths,
  isCapturing,
  isRequired,
  onAdd,
  onRemove,
}: DraftPhotosProps): ReactElement {
  const { t } = useTranslation('delivery');
  const { colors, scanner } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel
        label={t(isRequired ? 'photos.requiredLabel' : 'photos.label', {
          photoCount: photoPaths.length,
          maxCount: MAX_PHOTO_COUNT,
        })}
      />
      <View style={styles.tiles}>
        {photoPaths.map((path, index) => (
          <View key={path}>
            <PhotoTile paths={photoPaths} index={index} size={TILE_SIZE} />
            <Touchable
              testID="remove-photo"
              aria-label={t('photos.remove', { position: index + 1 })}
              consumesDoubleTap
              onPress={() => onRemove(path)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color={scanner.text} />
              </View>
            </Touchable>
          </View>
        ))}
        {photoPaths.length < MAX_PHOTO_COUNT && (
          <Touchable
            testID="add-photo"
            aria-label={t('photos.addLabel')}
            aria-busy={isCapturing}
            disabled={isCapturing}
            onPress={() => onAdd()}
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
