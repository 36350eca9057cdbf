import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { listUsLayoutCodes } from '../../../services/capture/scanning/keyboardLayouts';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';

export function ScannerTestResult({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'scannerTest' });
  const styles = useStyles();
  const { orderByQrValue } = useStore(useUserSession().stores.orders);
  const order = orderByQrValue.get(code);
  const hasLayoutMismatch =
    !order && listUsLayoutCodes(code).some((usLayoutCode) => orderByQrValue.has(usLayoutCode));
  const orderText = order
    ? t('matchedOrder', { receiptNumber: order.receiptNumber, customerName: order.customer.name })
    : t('unknownCode');
  const { tone, icon, title, message } = hasLayoutMismatch
    ? ({
        tone: 'warning',
        icon: 'warning',
        title: t('layoutMismatch'),
        message: t('layoutHint'),
      } as const)
    : ({
        tone: 'success',
        icon: 'checkmark-circle',
        title: t('success'),
        message: orderText,
      } as const);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card tone={tone} style={styles.card}>
      <Icon name={icon} size={28} color={tone} />
      <View style={styles.text}>
        <Typography variant="cardTitle" color={tone}>
          {title}
        </Typography>
        <Typography weight="semibold" numberOfLines={4}>
          {code}
        </Typography>
        <Typography variant="footnote" color="secondary">
          {message}
        </Typography>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(() => ({
  card: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
}));
