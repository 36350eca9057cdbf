import { ORDER_STATUSES, PRIORITIES } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { OPTION_FILTER_KEYS, resolveDateRange } from '../../services/orders/orderFilter';
import type { OptionField, OrderFilter } from '../../services/orders/orderFilter';
import { DateRangeSheet } from '../DateRangeSheet';
import { OptionSheet } from '../OptionSheet';

const DATE_PRESETS = ['today', 'tomorrow', 'next7Days', 'last7Days'] as const;
const PRIORITIES_DESCENDING = [...PRIORITIES].reverse();

export type FilterField = OptionField | 'date';

export interface OrderFilterProps {
  filter: OrderFilter;
  onFilterChange: (filter: OrderFilter) => void;
  zones: readonly { id: string; name: string }[];
  /** Called only for an open sheet. */
  countOptions?: (field: OptionField) => Record<string, number> | undefined;
}

interface OrderFilterSheetProps extends OrderFilterProps {
  field: FilterField;
  visible: boolean;
  onClose: () => void;
}

export function OrderFilterSheet({
  field,
  visible,
  onClose,
  filter,
  onFilterChange,
  zones,
  countOptions,
}: OrderFilterSheetProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { today } = useFormatter();
  const controlProps = { visible, onClose, title: t(`filter.${field}`) };
  const optionsByField = {
    status: ORDER_STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) })),
    zone: zones.map(({ id, name }) => ({ value: id, label: name })),
    priority: PRIORITIES_DESCENDING.map((value) => ({
      value,
      label: t(`common:priority.${value}`),
    })),
  };

  return field === 'date' ? (
    <DateRangeSheet
      {...controlProps}
      presets={DATE_PRESETS}
      value={resolveDateRange(filter, today)}
      onApply={(range, preset) => onFilterChange({ ...filter, date: preset ?? range })}
    />
  ) : (
    <OptionSheet
      {...controlProps}
      options={optionsByField[field]}
      countByValue={visible ? countOptions?.(field) : undefined}
      selectedValues={filter[OPTION_FILTER_KEYS[field]]}
      onApply={(values) => onFilterChange({ ...filter, [OPTION_FILTER_KEYS[field]]: values })}
    />
  );
}
