import { addCalendarDays, MAX_REPORT_RANGE_DAYS, type DateRange } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { DateRangeSheet, type DateRangePreset } from '../../../components/DateRangeSheet';
import { displayToast } from '../../../store/toast';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import type { DashboardScope } from '../hooks/useDashboardQueries';

const DATE_RANGE_SHORTCUTS = ['today', 'yesterday', 'last7Days', 'last30Days'] as const;
// No zone has an empty id.
const ALL_ZONES = '';

/** A preset is kept by name, so that it follows the date. */
export type Period = DateRangePreset | DateRange;

interface ScopeChipsProps {
  scope: DashboardScope;
  onZoneChange: (zoneId: string | undefined) => void;
  onPeriodChange: (period: Period) => void;
}

export function ScopeChips({ scope, onZoneChange, onPeriodChange }: ScopeChipsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { today, formatDateRange } = useFormatter();
  const { zones } = useProfile();
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const zoneText = zones.find(({ id }) => id === scope.zoneId)?.name ?? t('scope.allZones');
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
    <ChipGroup>
      {zones.length > 1 && (
        <PillButton
          dropdown
          label={zoneText}
          accessibilityLabel={`${t('scope.zone')}: ${zoneText}`}
          selected={scope.zoneId !== undefined}
          onPress={() => setIsZoneSheetOpen(true)}
        />
      )}
      <PillButton
        dropdown
        selected
        label={periodText}
        accessibilityLabel={`${t('scope.period')}: ${periodText}`}
        onPress={() => setIsPeriodSheetOpen(true)}
      />
      <ChoiceSheet
        visible={isZoneSheetOpen}
        title={t('scope.zone')}
        options={[
          { value: ALL_ZONES, label: t('scope.allZones') },
          ...zones.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={scope.zoneId ?? ALL_ZONES}
        onSelect={(value) => onZoneChange(value === ALL_ZONES ? undefined : value)}
        onClose={() => setIsZoneSheetOpen(false)}
      />
      <DateRangeSheet
        visible={isPeriodSheetOpen}
        title={t('scope.period')}
        presets={DATE_RANGE_SHORTCUTS}
        value={scope.dateRange}
        maximumDate={today}
        onApply={applyPeriod}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </ChipGroup>
  );
}
