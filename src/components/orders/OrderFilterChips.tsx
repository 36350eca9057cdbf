import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useFormatter } from '../../i18n/useFormatter';
import { isFilterActive } from '../../services/orders/orderFilter';
import { ChipRow } from '../ChipRow';
import { PillButton } from '../PillButton';
import { SelectionChip } from '../OptionChip';
import { OrderFilterSheet, type FilterField, type OrderFilterProps } from './OrderFilterSheet';

/** The four chips, and the sheet of the one that was last pressed. */
export function OrderFilterChips({ filter, ...sheetProps }: OrderFilterProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { formatDateRange } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const [sheet, setSheet] = useState<{ field: FilterField; visible: boolean } | null>(null);
  const { date } = filter;
  const dateText =
    typeof date === 'string' ? t(`common:dates.${date}`) : date && formatDateRange(date);
  const openSheet = (field: FilterField): void => setSheet({ field, visible: true });

  return (
    <>
      <ChipRow isWrapped={isFilterActive(filter) || isTextLarge}>
        <SelectionChip
          title={t('filter.status')}
          selectedCount={filter.statuses.length}
          onPress={() => openSheet('status')}
        />
        <SelectionChip
          title={t('filter.zone')}
          selectedCount={filter.zoneIds.length}
          onPress={() => openSheet('zone')}
        />
        <PillButton
          dropdown
          label={dateText ?? t('filter.date')}
          accessibilityLabel={dateText ? `${t('filter.date')}: ${dateText}` : undefined}
          selected={date !== null}
          onPress={() => openSheet('date')}
        />
        <SelectionChip
          title={t('filter.priority')}
          selectedCount={filter.priorities.length}
          onPress={() => openSheet('priority')}
        />
      </ChipRow>
      {sheet && (
        <OrderFilterSheet
          {...sheetProps}
          {...sheet}
          filter={filter}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </>
  );
}
