import type { Progress } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, STATUS_TONES, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const OUTCOMES = ['delivered', 'rescheduled', 'rejected'] as const;

export function OutcomeBar({
  progress,
  accessibilityLabel,
}: {
  progress: Pick<Progress, 'total' | (typeof OUTCOMES)[number]>;
  accessibilityLabel: string;
}): ReactElement {
  return (
    <ProgressBar
      accessibilityLabel={accessibilityLabel}
      total={progress.total}
      segments={OUTCOMES.map((outcome) => ({
        value: progress[outcome],
        tone: STATUS_TONES[outcome],
      }))}
    />
  );
}

export function OutcomeLegend(): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.legend} aria-hidden>
      {OUTCOMES.map((outcome) => (
        <View key={outcome} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: tones[STATUS_TONES[outcome]].solid }]} />
          <AppText variant="caption" color="secondary">
            {t(`status.${outcome}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  swatch: { width: spacing.xs, height: spacing.xs, borderRadius: radii.pill },
}));
