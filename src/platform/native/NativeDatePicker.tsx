import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, Text, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/theme';
import type { DatePickerProps } from '../views';

// The pickers, parseISO and formatISO all use the phone's time zone, so the date is preserved.
const parseOptionalDate = (date?: string): Date | undefined => (date ? parseISO(date) : undefined);
const formatCalendarDate = (date: Date): string => formatISO(date, { representation: 'date' });

function AndroidDatePicker(props: DatePickerProps): null {
  const { value, minimumDate, maximumDate } = props;
  // Opening the dialog again for a new callback would reset the day that the user has selected.
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatCalendarDate(date)));
  const cancelSelection = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseOptionalDate(minimumDate),
      maximumDate: parseOptionalDate(maximumDate),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate, maximumDate]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog} accessibilityViewIsModal onAccessibilityEscape={onCancel}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={i18n.language}
            themeVariant={scheme}
            accentColor={colors.accent}
            value={parseISO(selectedDate)}
            minimumDate={parseOptionalDate(minimumDate)}
            maximumDate={parseOptionalDate(maximumDate)}
            onValueChange={(_event, date) => setSelectedDate(formatCalendarDate(date))}
          />
          <View style={styles.actions}>
            <Button title={t('actions.cancel')} color={colors.textSecondary} onPress={onCancel} />
            <Button
              title={t('actions.done')}
              color={colors.accent}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  // No horizontal padding: the inline calendar is as wide as the smallest iPhone.
  dialog: { paddingTop: spacing.md, borderRadius: radii.xl, backgroundColor: colors.card },
  title: { ...typography.heading, paddingHorizontal: spacing.md, color: colors.text },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
}));
