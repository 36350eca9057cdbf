import { BILL_HISTORY_MONTHS, type CustomerBills } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { SectionLabel } from '../../../components/SectionLabel';
import { BillRow } from '../../../components/supervision/BillRow';
import { Typography } from '../../../components/Typography';
import { createThemedStyles } from '../../../theme/theme';

/** A customer, and the result of each recent bill. */
export function CustomerBillList({ customer }: { customer: CustomerBills }): ReactElement {
  const { t } = useTranslation(['team', 'cycles']);
  const styles = useStyles();
  const { id, name, address, accountNumber, bills } = customer;
  const months = BILL_HISTORY_MONTHS;
  return (
    <View>
      <Card style={styles.customer}>
        <IconCircle icon="home-outline" size={44} />
        <View style={styles.text}>
          <Typography role="heading" variant="cardTitle">
            {name}
          </Typography>
          <Typography variant="small">{address}</Typography>
          <Typography variant="footnote" color="secondary" selectable>
            {accountNumber ? t('bills.account', { accountNumber }) : t('bills.customerId', { id })}
          </Typography>
        </View>
      </Card>
      <SectionLabel
        label={t(bills.length > 0 ? 'bills.recent' : 'bills.none', { months })}
        style={styles.label}
      />
      {bills.map((bill) => (
        <BillRow
          key={bill.orderId}
          bill={bill}
          title={bill.receiptNumber}
          subtitle={[bill.cycle && t('cycles:name', { cycle: bill.cycle }), bill.customerName]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  customer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  label: { marginTop: spacing.sm, marginBottom: spacing.xs },
}));
