import { addCalendarDays, getRescheduleRange } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton';
import { ChipGroup } from '../../../components/ChipGroup';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatform } from '../../../store/PlatformContext';

const SHORTCUT_DAY_OFFSETS = [1, 2];

interface RescheduleDateChipsProps {
  value: string | null;
  onChange: (date: string) => void;
}

export function RescheduleDateChips({ value, onChange }: RescheduleDateChipsProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { today, formatDay, formatDayWithDate } = useFormatter();
  const { DatePicker } = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { from, to } = getRescheduleRange(today);
  const shortcutDates = SHORTCUT_DAY_OFFSETS.map((dayCount) => addCalendarDays(today, dayCount));
  const customDate =
    value !== null && value >= from && !shortcutDates.includes(value) ? value : null;

  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t('newDate')}>
        {shortcutDates.map((date) => (
          <PillButton
            key={date}
            role="radio"
            label={date === from ? formatDay(date) : formatDayWithDate(date)}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <PillButton
          role="radio"
          icon="calendar-outline"
          label={customDate ? formatDayWithDate(customDate) : t('otherDate')}
          selected={customDate !== null}
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipGroup>
      {isPickerVisible && (
        <DatePicker
          title={t('newDate')}
          value={customDate ?? from}
          minimumDate={from}
          maximumDate={to}
          onConfirm={(date) => {
            setIsPickerVisible(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
