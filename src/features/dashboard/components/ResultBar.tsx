import { ORDER_RESULTS, type OrderResult, type ResultTotals } from '@constancia/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ORDER_RESULT_TONES } from '../../../components/supervision/BillRow';
import { createThemedStyles, useTheme, type Theme } from '../../../theme/theme';

export function getResultColor({ colors, tones }: Theme, result: OrderResult): string {
  return result === 'open' ? colors.inputBorder : tones[ORDER_RESULT_TONES[result]].solid;
}

/** A stacked bar of order results. It is decorative: its parent states the figures. */
export function ResultBar({ totals }: { totals: ResultTotals }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden testID="result-bar" style={styles.bar}>
      {ORDER_RESULTS.filter((result) => totals[result] > 0).map((result) => (
        <View
          key={result}
          style={[
            styles.segment,
            { flexGrow: totals[result], backgroundColor: getResultColor(theme, result) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  // A few rejected proofs among thousands of orders must stay visible.
  segment: { flexBasis: spacing.xxs },
}));
