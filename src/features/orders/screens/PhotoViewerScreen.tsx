import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography } from '../../../components/Typography';
import { EvidencePlaceholder } from '../../../components/evidence/EvidencePlaceholder';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useEvidenceFile } from '../../../hooks/useEvidenceFile';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { ZoomablePhoto } from '../components/ZoomablePhoto';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { paths, initialIndex } = route.params;
  const { t } = useTranslation(['orders', 'common']);
  const { evidence } = useUserSession();
  const { scanner } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const { data: uri, error, refetch } = useEvidenceFile(paths[index] ?? '', evidence.getPhotoUri);
  const title = t('evidence.photo', { position: index + 1, total: paths.length });
  useAnnouncement(title);

  function moveIndex(step: number): void {
    if (paths[index + step]) setIndex(index + step);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          variant="overlay"
          accessibilityLabel={t('common:actions.close')}
          onPress={() => navigation.goBack()}
          style={styles.control}
        />
      </View>
      {uri ? (
        <ZoomablePhoto key={uri} uri={uri} accessibilityLabel={title} onSwipe={moveIndex} />
      ) : (
        <Touchable disabled={!error} onPress={() => refetch()} style={styles.fill}>
          <EvidencePlaceholder error={error} color={scanner.textSecondary} />
        </Touchable>
      )}
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          variant="overlay"
          accessibilityLabel={t('evidence.previousPhoto')}
          disabled={index === 0}
          onPress={() => moveIndex(-1)}
          style={styles.control}
        />
        <Typography
          role="heading"
          variant="barTitle"
          color={scanner.text}
          align="center"
          style={styles.fill}
        >
          {title}
        </Typography>
        <IconButton
          icon="chevron-forward"
          variant="overlay"
          accessibilityLabel={t('evidence.nextPhoto')}
          disabled={index === paths.length - 1}
          onPress={() => moveIndex(1)}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ scanner, spacing }) => ({
  screen: { flex: 1, backgroundColor: scanner.background },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  control: { backgroundColor: scanner.track },
  fill: { flex: 1 },
}));
