import { useState } from 'react';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { resolveDateRange } from '../../services/orders/orderFilter';
import { PillButton } from '../PillButton';
import { SelectionChip } from '../OptionChip';
import { OrderFilterSheet, type FilterField, type OrderFilterProps } from './OrderFilterSheet';

export interface OrderFilterChipsProps extends OrderFilterProps {
  /** Lays the chips out. */
  Container: ComponentType<{ children: ReactNode }>;
}

/** The four chips, and the sheet of the one that was last pressed. */
export function OrderFilterChips({
  Container,
  filter,
  ...sheetProps
}: OrderFilterChipsProps): ReactElement {
  const { t } = useTranslation('orders');
  const { today, formatDateRange } = useFormatter();
  const [sheet, setSheet] = useState<{ field: FilterField; visible: boolean } | null>(null);
  const dateRange = resolveDateRange(filter, today);
  const dateText = dateRange ? formatDateRange(dateRange) : undefined;
  const openSheet = (field: FilterField): void => setSheet({ field, visible: true });

  return (
    <>
      <Container>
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
          accessibilityLabel={dateText && `${t('filter.date')}: ${dateText}`}
          selected={dateRange !== null}
          onPress={() => openSheet('date')}
        />
        <SelectionChip
          title={t('filter.priority')}
          selectedCount={filter.priorities.length}
          onPress={() => openSheet('priority')}
        />
      </Container>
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
