import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n/i18n';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const lateEvening = new Date(2027, 0, 9, 23, 30);
const createPicker = (onConfirm) => (
  <NativeDatePicker
    title="New date"
    value="2027-01-08"
    minimumDate="2027-01-08"
    onConfirm={onConfirm}
    onCancel={() => {}}
  />
);

if (Platform.OS === 'android') {
  it('opens one dialog across renders, confirms the local date and closes on unmount', () => {
    const onConfirm = jest.fn();
    render(createPicker(() => {}));
    screen.rerender(createPicker(onConfirm));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    expect(options.minimumDate).toEqual(new Date(2027, 0, 8));
    options.onValueChange({}, lateEvening);
    expect(onConfirm).toHaveBeenCalledWith('2027-01-09');

    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it('confirms the selected local date only on Done', () => {
    const onConfirm = jest.fn();
    render(createPicker(onConfirm));
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, lateEvening);
    expect(onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm).toHaveBeenCalledWith('2027-01-09');
  });
}
