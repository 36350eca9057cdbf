import { addCalendarDays, MAX_REPORT_RANGE_DAYS } from '@constancia/domain';
import type { DateRange, DateRangePreset } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton';
import { ChipRow } from '../../../components/ChipRow';
import { DateRangeSheet } from '../../../components/DateRangeSheet';
import { displayToast } from '../../../store/toast';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import type { DashboardFilter, DashboardScope } from '../hooks/useDashboardQueries';
import { ChoiceChip } from './ChoiceChip';
import { CourierChip } from './CourierChip';

const DATE_RANGE_SHORTCUTS = ['today', 'yesterday', 'last7Days', 'last30Days'] as const;

/** A preset is kept by name, so that it follows the date. */
export type Period = DateRangePreset | DateRange;

interface ScopeChipsProps {
  scope: DashboardScope;
  onFilterChange: (changes: DashboardFilter) => void;
  onPeriodChange: (period: Period) => void;
}

export function ScopeChips({
  scope,
  onFilterChange,
  onPeriodChange,
}: ScopeChipsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { today, formatDateRange } = useFormatter();
  const { zones } = useProfile();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const contractorIds = [...new Set(zones.map(({ contractorId }) => contractorId))].sort();
  const periodText = formatDateRange(scope.dateRange);

  function applyPeriod(range: DateRange | null, preset: DateRangePreset | null): void {
    if (preset || !range) return onPeriodChange(preset ?? 'today');
    const earliestDate = addCalendarDays(range.to, 1 - MAX_REPORT_RANGE_DAYS);
    if (range.from >= earliestDate) return onPeriodChange(range);
    onPeriodChange({ ...range, from: earliestDate });
    displayToast({
      tone: 'info',
      title: t('scope.periodShortened', { days: MAX_REPORT_RANGE_DAYS }),
    });
  }

  return (
    <ChipRow>
      {zones.length > 1 && (
        <ChoiceChip
          title={t('scope.zone')}
          allLabel={t('scope.allZones')}
          options={zones.map(({ id, name }) => ({ value: id, label: name }))}
          value={scope.zoneId}
          onChange={(zoneId) => onFilterChange({ zoneId })}
        />
      )}
      <PillButton
        dropdown
        selected
        label={periodText}
        accessibilityLabel={`${t('scope.period')}: ${periodText}`}
        onPress={() => setIsPeriodSheetOpen(true)}
      />
      {contractorIds.length > 1 && (
        <ChoiceChip
          title={t('scope.contractor')}
          allLabel={t('scope.allContractors')}
          options={contractorIds.map((id) => ({ value: id, label: id }))}
          value={scope.contractorId}
          onChange={(contractorId) => onFilterChange({ contractorId })}
        />
      )}
      <CourierChip courier={scope.courier} onChange={(courier) => onFilterChange({ courier })} />
      <DateRangeSheet
        visible={isPeriodSheetOpen}
        title={t('scope.period')}
        presets={DATE_RANGE_SHORTCUTS}
        value={scope.dateRange}
        maximumDate={today}
        onApply={applyPeriod}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </ChipRow>
  );
}
