import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import type { RunEntry } from '../../../services/capture/scanRun';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';
import { useUndo } from '../hooks/useUndo';

const APPEARANCE_BY_STATE: Record<RunEntry['state'], { tone: ToneName; icon: IconName }> = {
  waiting: { tone: 'warning', icon: 'locate-outline' },
  saved: { tone: 'success', icon: 'checkmark-circle-outline' },
  in_review: { tone: 'warning', icon: 'hourglass-outline' },
  undone: { tone: 'neutral', icon: 'arrow-undo-outline' },
  reported: { tone: 'danger', icon: 'flag-outline' },
};

interface RunEntryCardProps {
  entry: RunEntry;
  onReportMistake: () => void;
}

export function RunEntryCard({ entry, onReportMistake }: RunEntryCardProps): ReactElement {
  const { t } = useTranslation('delivery');
  const { formatTimeWithSeconds } = useFormatter();
  const styles = useStyles();
  const undo = useUndo(entry);
  const {
    state,
    scan: { order, capturedAt },
  } = entry;
  const appearance = APPEARANCE_BY_STATE[state];
  return (
    <Card testID="run-entry" stripeTone={appearance.tone} style={styles.card}>
      <View style={styles.header}>
        <Typography variant="cardTitle" style={styles.address}>
          {order.customer.address}
        </Typography>
        <Typography variant="footnote" color="secondary">
          {formatTimeWithSeconds(capturedAt)}
        </Typography>
      </View>
      <Typography
        variant="footnote"
        color="secondary"
      >{`${order.receiptNumber} · ${order.customer.name}`}</Typography>
      <View style={styles.footer}>
        <Badge {...appearance} label={t(`run.state.${state}`)} style={styles.badge} />
        {undo && (
          <Button
            variant="dangerText"
            icon="arrow-undo"
            label={t('run.undo')}
            consumesDoubleTap
            onPress={undo.undoScan}
          />
        )}
        {!undo && (state === 'saved' || state === 'in_review') && (
          <Button variant="dangerText" label={t('mistake.report')} onPress={onReportMistake} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  card: { marginTop: spacing.xs, paddingBottom: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  address: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  badge: { alignSelf: 'center' },
}));
