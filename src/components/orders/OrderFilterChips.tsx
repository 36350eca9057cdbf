import { ORDER_STATUSES, PRIORITIES, type OrderCounts } from '@constancia/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { resolveDateRange, type OrderFilter } from '../../services/orders/orderFilter';
import { Chip } from '../Chip';
import { DateRangeSheet } from '../DateRangeSheet';
import { OptionChip } from '../OptionChip';

const DATE_PRESETS = ['today', 'tomorrow', 'next7Days', 'last7Days'] as const;

export interface OrderFilterChipsProps {
  filter: OrderFilter;
  onFilterChange: (filter: OrderFilter) => void;
  zones: readonly { id: string; name: string }[];
  counts?: OrderCounts;
}

/** The four chips and their sheets. The parent lays the chips out. */
export const OrderFilterChips = memo(function OrderFilterChips({
  filter,
  onFilterChange,
  zones,
  counts,
}: OrderFilterChipsProps) {
  const { t } = useTranslation(['orders', 'common']);
  const { today, formatDateRange } = useFormatter();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const dateRange = resolveDateRange(filter, today);
  const dateText = dateRange ? formatDateRange(dateRange) : undefined;

  return (
    <>
      <OptionChip
        title={t('filter.status')}
        options={ORDER_STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) }))}
        countByValue={counts?.status}
        selectedValues={filter.statuses}
        onApply={(statuses) => onFilterChange({ ...filter, statuses })}
      />
      <OptionChip
        title={t('filter.zone')}
        options={zones.map(({ id, name }) => ({ value: id, label: name }))}
        countByValue={counts?.zone}
        selectedValues={filter.zoneIds}
        onApply={(zoneIds) => onFilterChange({ ...filter, zoneIds })}
      />
      <Chip
        dropdown
        label={dateText ?? t('filter.date')}
        accessibilityLabel={dateText && `${t('filter.date')}: ${dateText}`}
        selected={dateRange !== null}
        onPress={() => setIsDateSheetOpen(true)}
      />
      <DateRangeSheet
        visible={isDateSheetOpen}
        title={t('filter.date')}
        presets={DATE_PRESETS}
        value={dateRange}
        onApply={(range, preset) =>
          onFilterChange({ ...filter, date: preset === 'today' ? preset : range })
        }
        onClose={() => setIsDateSheetOpen(false)}
      />
      <OptionChip
        title={t('filter.priority')}
        options={[...PRIORITIES]
          .reverse()
          .map((value) => ({ value, label: t(`common:priority.${value}`) }))}
        countByValue={counts?.priority}
        selectedValues={filter.priorities}
        onApply={(priorities) => onFilterChange({ ...filter, priorities })}
      />
    </>
  );
});
