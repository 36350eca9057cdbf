import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEvidenceFile } from '../../hooks/useEvidenceFile';
import { useUserSession } from '../../store/UserSessionProvider';
import { createThemedStyles } from '../../theme/theme';
import { Touchable } from '../Touchable';
import { EvidencePlaceholder, getEvidenceErrorKey } from './EvidencePlaceholder';

const DEFAULT_SIZE = 80;

/** A photo that cannot be pressed, for use inside a pressable card. */
export function PhotoThumbnail({
  path,
  size,
  accessibilityLabel = '',
}: {
  path: string;
  size: number;
  accessibilityLabel?: string;
}): ReactElement {
  const { evidence } = useUserSession();
  const styles = useStyles();
  const { data: uri, error } = useEvidenceFile(path, evidence.getPhotoUri);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={path}
          cachePolicy="memory"
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <EvidencePlaceholder error={error} iconOnly={size < DEFAULT_SIZE} />
      )}
    </View>
  );
}

interface PhotoTileProps {
  /** All the photos of the visit, so that the viewer can move between them. */
  paths: string[];
  index: number;
  size?: number;
}

export function PhotoTile({ paths, index, size = DEFAULT_SIZE }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { evidence } = useUserSession();
  const path = paths[index] ?? '';
  const { error, refetch } = useEvidenceFile(path, evidence.getPhotoUri);
  const label = t('evidence.photo', { position: index + 1, total: paths.length });

  return (
    <Touchable
      aria-label={error ? `${label}, ${t(`evidence.${getEvidenceErrorKey(error)}`)}` : label}
      onPress={() =>
        error ? refetch() : navigation.navigate('PhotoViewer', { paths, initialIndex: index })
      }
    >
      <PhotoThumbnail path={path} size={size} accessibilityLabel={label} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, tones }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: tones.neutral.fill },
}));
