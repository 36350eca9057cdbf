import type { ScanMethod } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Typography } from '../../../components/Typography';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCorrectionCause } from '../../../hooks/useCorrectionCause';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useCapture } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';

interface ScannerTestResultProps {
  code: string;
  scanMethod: ScanMethod;
}

/** Reports success only for an order's code: no other shows that every character arrived intact. */
export function ScannerTestResult({ code, scanMethod }: ScannerTestResultProps): ReactElement {
  const { t } = useTranslation(['settings', 'delivery']);
  const styles = useStyles();
  const { codes } = useCapture();
  const describeCause = useCorrectionCause();
  const showErrorToast = useErrorToast();
  const { order, correction } = useStore(
    codes.correction,
    useShallow(() => codes.matchCode(code, scanMethod)),
  );

  function getText(): [title: string, message: string] {
    if (correction) return [t('scannerTest.layoutMismatch'), describeCause(correction)];
    if (!order)
      return [t('delivery:correction.unverified'), t('delivery:correction.unverifiedAdvice')];
    const { receiptNumber, customer } = order;
    return [
      t('scannerTest.success'),
      t('scannerTest.matchedOrder', { receiptNumber, customerName: customer.name }),
    ];
  }
  const [title, message] = getText();
  const tone = order ? 'success' : 'warning';
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card tone={tone} style={styles.card}>
      <Icon name={order ? 'checkmark-circle' : 'warning'} size={28} color={tone} />
      <View style={styles.text}>
        <Typography variant="cardTitle" color={tone}>
          {title}
        </Typography>
        <Typography weight="semibold" numberOfLines={4}>
          {order?.qrValue ?? code}
        </Typography>
        <Typography variant="footnote" color="secondary">
          {message}
        </Typography>
        {correction && (
          <Button
            compact
            label={t('delivery:correction.apply')}
            onPress={() => void codes.setCorrection(correction).catch(showErrorToast)}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  action: { marginTop: spacing.xs },
  card: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
}));
