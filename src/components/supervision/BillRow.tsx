import type { Bill, OrderResult } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import type { ToneName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconText } from '../IconText';
import { Typography } from '../Typography';
import { SplitRow } from './SplitRow';

export const ORDER_RESULT_TONES: Record<OrderResult, ToneName> = {
  delivered_on_time: 'success',
  delivered_late: 'warning',
  in_review: 'info',
  proof_rejected: 'danger',
  not_delivered: 'violet',
  open: 'neutral',
  cancelled: 'neutral',
};

interface BillRowProps {
  bill: Bill;
  title: string;
  subtitle: string;
}

/** An order with its result for billing. It opens the order. */
export function BillRow({ bill, title, subtitle }: BillRowProps): ReactElement {
  const { t } = useTranslation(['cycles', 'common']);
  const { formatDate, formatDateTime } = useFormatter();
  const styles = useStyles();
  const navigation = useNavigation();
  const tone = ORDER_RESULT_TONES[bill.result] ?? 'neutral';
  return (
    <Card
      testID="bill-row"
      stripeTone={tone}
      onPress={() => navigation.navigate('OrderDetail', { orderId: bill.orderId })}
      style={styles.card}
    >
      <SplitRow>
        <Typography variant="cardTitle">{title}</Typography>
        <Badge label={t(`result.${bill.result}`)} tone={tone} />
      </SplitRow>
      <Typography variant="small">{subtitle}</Typography>
      <View style={styles.facts}>
        <IconText icon="calendar-outline" text={t('due', { date: formatDate(bill.dueDate) })} />
        {bill.visitedAt !== null && (
          <IconText icon="time-outline" text={formatDateTime(bill.visitedAt)} />
        )}
        <IconText icon="person-outline" text={bill.courierName} />
        {bill.incidentReason !== null && (
          <IconText
            icon="alert-circle-outline"
            tone="violet"
            text={t(`common:incidentReason.${bill.incidentReason}`)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xxs, marginBottom: 10, paddingVertical: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
}));
