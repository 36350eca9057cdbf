import { getPresetRange } from '@constancia/domain';
import type { DateRange, DateRangePreset } from '@constancia/domain';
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
  /** Adds a choice that applies a null range. */
  allDatesLabel?: string;
  /** `preset` lets a caller store "today" rather than a date that becomes stale. */
  onApply: (range: DateRange | null, preset: DateRangePreset | null) => void;
  minimumDate?: string;
  maximumDate?: string;
}

function DateRangeForm({
  presets,
  value,
  allDatesLabel,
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
        {allDatesLabel !== undefined && (
          <PillButton
            role="radio"
            label={allDatesLabel}
            selected={draftRange === null}
            onPress={() => onApply(null, null)}
          />
        )}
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
