import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';

export interface Fact {
  label: string;
  /** A fact without a value is omitted. */
  value: string | null | undefined;
  tone?: ToneName;
}

/** Labelled values in two columns. A value too wide for a column takes the whole line. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, tone }) => (
          <View key={label} accessible style={styles.fact}>
            <Typography variant="caption" weight="semibold" color="secondary">
              {label}
            </Typography>
            <Typography variant="button" weight="medium" color={tone}>
              {value}
            </Typography>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginRight: -spacing.xs },
  fact: { minWidth: '50%', maxWidth: '100%', gap: 2, paddingRight: spacing.xs },
}));
