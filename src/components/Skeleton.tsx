import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Card } from './Card';

function SkeletonBar({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

/** Placeholder cards for a list's first load. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.column}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.column, { opacity: 1 - index / (rowCount + 1) }]}>
          <SkeletonBar width="55%" height={16} />
          <SkeletonBar width="80%" />
          <SkeletonBar width="40%" />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  block: { borderRadius: radii.sm, backgroundColor: colors.track },
  column: { gap: spacing.sm },
}));
