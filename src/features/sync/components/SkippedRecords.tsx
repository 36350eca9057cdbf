import { groupByKey, type BulkWriteResult } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useErrorText } from '../../../i18n/errorText';
import { createThemedStyles } from '../../../theme/theme';

const COLLAPSED_RECEIPT_COUNT = 4;

/** Lists, by cause, the receipts that a bulk write left unchanged. */
export function SkippedRecords({ records }: { records: BulkWriteResult['skipped'] }): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const getErrorText = useErrorText();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = [...groupByKey(records, ({ cause }) => cause)].map(([cause, group]) => ({
    cause,
    count: group.length,
    receiptNumbers: group.flatMap(({ receiptNumber }) => receiptNumber ?? []),
  }));
  const limit = isExpanded ? Infinity : COLLAPSED_RECEIPT_COUNT;
  return (
    <View style={styles.groups}>
      {groups.map(({ cause, count, receiptNumbers }) => (
        <View key={cause}>
          <Typography variant="label" color="warning">
            {`${t('skipped.count', { count })} · ${getErrorText(cause)}`}
          </Typography>
          <Typography variant="footnote" color="warning" selectable>
            {receiptNumbers.slice(0, limit).join('\n')}
          </Typography>
        </View>
      ))}
      {groups.some(({ receiptNumbers }) => receiptNumbers.length > limit) && (
        <Button variant="text" label={t('skipped.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ groups: { gap: spacing.xs } }));
