import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  getISODay,
  parseISO,
  setISODay,
  startOfMonth,
} from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../src/components/Typography';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { IconButton } from '../../src/components/IconButton';
import { Touchable } from '../../src/components/Touchable';
import { useLanguage } from '../../src/i18n/i18n';
import type { DatePickerProps } from '../../src/platform/views';
import { createThemedStyles } from '../../src/theme/theme';

const LOCALES = { en: enGB, es };
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A calendar dialog in place of the system's. Choosing a day confirms it. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = LOCALES[useLanguage()];
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const formatMonth = (offset: number): string =>
    format(addMonths(month, offset), 'LLLL y', { locale });

  const renderMonthButton = (offset: number): ReactElement => (
    <IconButton
      variant="plain"
      icon={offset < 0 ? 'chevron-back' : 'chevron-forward'}
      accessibilityLabel={formatMonth(offset)}
      onPress={() => setMonth(addMonths(month, offset))}
    />
  );

  function renderDay(day: Date): ReactElement {
    const date = format(day, 'yyyy-MM-dd');
    const isDisabled = date < (minimumDate ?? date) || date > (maximumDate ?? date);
    return (
      <Touchable
        key={date}
        testID={`date-picker-day-${date}`}
        accessibilityLabel={format(day, 'PPPP', { locale })}
        disabled={isDisabled}
        onPress={() => onConfirm(date)}
        style={[styles.cell, date === value && styles.selected, isDisabled && styles.disabled]}
      >
        <Typography color={date === value ? 'onAccent' : 'text'}>{day.getDate()}</Typography>
      </Touchable>
    );
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={onCancel}
      actions={<Button variant="outlined" label={t('actions.cancel')} onPress={onCancel} />}
    >
      <View style={styles.header} testID={`date-picker-month-${format(month, 'yyyy-MM')}`}>
        {renderMonthButton(-1)}
        <Typography variant="cardTitle" style={styles.monthName}>
          {formatMonth(0)}
        </Typography>
        {renderMonthButton(1)}
      </View>
      <View style={styles.grid}>
        {ISO_WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Typography variant="sectionLabel" color="secondary">
              {format(setISODay(month, weekday), 'EEEEE', { locale })}
            </Typography>
          </View>
        ))}
        {ISO_WEEKDAYS.slice(1, getISODay(month)).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  monthName: { textTransform: 'capitalize' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  selected: { borderRadius: theme.radii.md, backgroundColor: theme.colors.accent },
  disabled: { opacity: 0.3 },
}));
