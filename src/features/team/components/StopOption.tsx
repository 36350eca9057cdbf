import { getScheduledDate, isOverdue } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriorityBadge } from '../../../components/orders/OrderBadges';
import { CheckboxIcon } from '../../../components/supervision/CheckboxField';
import { useOptionStyles } from '../../../components/supervision/CourierOption';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import type { RouteStop } from '../../../services/supervision/orderMoves';
import { createThemedStyles } from '../../../theme/theme';

interface StopOptionProps {
  stop: RouteStop;
  isSelected: boolean;
  onPress: () => void;
}

export function StopOption({ stop, isSelected, onPress }: StopOptionProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { today, formatDay } = useFormatter();
  const optionStyles = useOptionStyles();
  const styles = useStyles();
  const { address, priority, receiptNumber, routeSequence } = stop;
  const isPastDue = isOverdue(stop, today);
  const dateText = isPastDue ? t('common:overdue') : formatDay(getScheduledDate(stop));
  const stopText = routeSequence !== null && t('move.stop', { first: routeSequence });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[stopText, address, receiptNumber, dateText, t(`common:priority.${priority}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[optionStyles.option, isSelected && optionStyles.selected]}
    >
      <Typography variant="cardTitle" color="accent" align="center" style={styles.number}>
        {routeSequence ?? '–'}
      </Typography>
      <View style={styles.text}>
        <Typography variant="small" weight="semibold">
          {address}
        </Typography>
        <View style={styles.facts}>
          <Typography variant="footnote" color="secondary">
            {receiptNumber}
          </Typography>
          <Typography variant="footnote" color={isPastDue ? 'danger' : 'secondary'}>
            {dateText}
          </Typography>
          {priority !== 'normal' && <PriorityBadge priority={priority} />}
        </View>
      </View>
      <CheckboxIcon isChecked={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  number: { minWidth: spacing.xxl },
  text: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
}));
