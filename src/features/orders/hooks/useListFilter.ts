import { isFilterActive, type OrderFilter } from '../../../services/orders/orderFilter';
import { getListFilter } from '../../../services/settings/settingsSchema';
import { runInBackground } from '../../../services/tasks/failureLog';
import { useBusinessDate, useSettings } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

export interface ListFilter {
  filter: OrderFilter;
  changeFilter: (filter: OrderFilter) => void;
  /** Undefined when the courier has no default filters. */
  restoreDefaults: (() => void) | undefined;
}

export function useListFilter(): ListFilter {
  const session = useUserSession();
  const today = useBusinessDate();
  const filter = useSettings((settings) => getListFilter(settings, today));
  const hasDefaults = useSettings((settings) => isFilterActive(settings.defaultOrderFilter));
  const changeFilter = (orderFilter: OrderFilter | null): void =>
    runInBackground(session.settings.updateSettings({ orderFilter, orderFilterDate: today }));
  return {
    filter,
    changeFilter,
    restoreDefaults: hasDefaults ? () => changeFilter(null) : undefined,
  };
}
