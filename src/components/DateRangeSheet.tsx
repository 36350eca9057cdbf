import { addCalendarDays } from '@constancia/domain';
import type { DateRange } from '@constancia/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../i18n/useFormatter';
import { useRecordActivity } from '../store/ActivityContext';
import { usePlatform } from '../store/PlatformContext';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { Card } from './Card';
import { PillButton } from './PillButton';
import { ChipGroup } from './ChipGroup';
import { FilterSheetActions } from './FilterSheetActions';
import { Icon } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';
import type { SheetControlProps } from './Sheet';

/** The first and last day of each preset, counted from today. */
const PRESET_DAY_OFFSETS = {
  today: [0, 0],
  yesterday: [-1, -1],
  tomorrow: [1, 1],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
  next7Days: [0, 6],
} as const;
export type DateRangePreset = keyof typeof PRESET_DAY_OFFSETS;

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const [fromOffset, toOffset] = PRESET_DAY_OFFSETS[preset];
  return { from: addCalendarDays(today, fromOffset), to: addCalendarDays(today, toOffset) };
}

/** Moves the other bound too when the range would otherwise be reversed. */
function setRangeBound(range: DateRange | null, bound: keyof DateRange, date: string): DateRange {
  const updatedRange = range && { ...range, [bound]: date };
  return updatedRange && updatedRange.from <= updatedRange.to
    ? updatedRange
    : { from: date, to: date };
}

interface DateRangeFormProps {
  presets: readonly DateRangePreset[];
  value: DateRange | null;
  /** `preset` lets a caller store "today" rather than a date that becomes stale. */
  onApply: (range: DateRange | null, preset: DateRangePreset | null) => void;
  minimumDate?: string;
  maximumDate?: string;
}

function DateRangeForm({
  presets,
  value,
  onApply,
  ...dateLimits
}: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDate } = useFormatter();
  const { DatePicker } = usePlatform();
  const recordActivity = useRecordActivity();
  const [draftRange, setDraftRange] = useState(value);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const matchingPreset = presets.find((preset) => {
    const { from, to } = getPresetRange(preset, today);
    return from === draftRange?.from && to === draftRange.to;
  });

  return (
    <>
      <ChipGroup role="radiogroup">
        {presets.map((preset) => (
          <PillButton
            key={preset}
            role="radio"
            label={t(`dates.${preset}`)}
            selected={preset === matchingPreset}
            onPress={() => onApply(getPresetRange(preset, today), preset)}
          />
        ))}
      </ChipGroup>
      <SectionLabel label={t('dates.customRange')} />
      <View style={styles.bounds}>
        {(['from', 'to'] as const).map((bound) => {
          const dateText = draftRange ? formatDate(draftRange[bound]) : t('dates.choose');
          return (
            <Card
              key={bound}
              accessibilityLabel={`${t(`dates.${bound}`)}: ${dateText}`}
              onPress={() => setEditedBound(bound)}
              style={styles.bound}
            >
              <View style={styles.boundText}>
                <Typography variant="caption" color="secondary">
                  {t(`dates.${bound}`)}
                </Typography>
                <Typography weight="semibold">{dateText}</Typography>
              </View>
              <Icon name="calendar-outline" color="accent" />
            </Card>
          );
        })}
      </View>
      <FilterSheetActions
        onClear={() => onApply(null, null)}
        onApply={() => onApply(draftRange, matchingPreset ?? null)}
      />
      {editedBound && (
        <DatePicker
          {...dateLimits}
          title={t(`dates.${editedBound}`)}
          value={draftRange?.[editedBound] ?? today}
          onCancel={() => setEditedBound(null)}
          onConfirm={(date) => {
            recordActivity();
            setDraftRange(setRangeBound(draftRange, editedBound, date));
            setEditedBound(null);
          }}
        />
      )}
    </>
  );
}

/** A preset applies at once; chosen dates apply with the Apply button. */
export function DateRangeSheet({
  visible,
  title,
  onClose,
  onApply,
  ...formProps
}: DateRangeFormProps & SheetControlProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <DateRangeForm
        {...formProps}
        onApply={(range, preset) => {
          onClose();
          onApply(range, preset);
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bounds: { flexDirection: 'row', gap: spacing.xs },
  bound: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  boundText: { flex: 1 },
}));
