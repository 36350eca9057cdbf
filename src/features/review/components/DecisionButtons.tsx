import type { ReviewItem } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { createThemedStyles } from '../../../theme/theme';
import type { ReviewDecisions } from '../hooks/useReviewDecisions';

interface DecisionButtonsProps {
  item: ReviewItem;
  decisions: ReviewDecisions;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DecisionButtons({
  item,
  decisions,
  compact,
  style,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const { name } = item.order.customer;
  return (
    <View style={[styles.row, style]}>
      <Button
        variant="danger"
        compact={compact}
        label={t('common:actions.reject')}
        accessibilityLabel={t('card.rejectLabel', { name })}
        onPress={() => decisions.startRejection(item)}
        style={styles.button}
      />
      <Button
        compact={compact}
        label={t('common:actions.accept')}
        accessibilityLabel={t('card.acceptLabel', { name })}
        disabled={decisions.isAcceptBlocked}
        onPress={() => decisions.acceptItems([item])}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1 },
}));
