import { getPresetRange } from '@constancia/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PlatformProvider } from '../store/PlatformContext';
import { DateRangeSheet } from './DateRangeSheet';

jest.mock('./Sheet', () => ({ Sheet: ({ children }) => children }));

it('counts today as one of the days of a preset', () => {
  expect(getPresetRange('last7Days', '2027-01-03')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
  expect(getPresetRange('next7Days', '2027-01-03')).toEqual({
    from: '2027-01-03',
    to: '2027-01-09',
  });
});

it.each([
  ['To', '2027-01-20', { from: '2027-01-05', to: '2027-01-20' }],
  ['To', '2027-01-02', { from: '2027-01-02', to: '2027-01-02' }],
  ['From', '2027-01-20', { from: '2027-01-20', to: '2027-01-20' }],
])('never applies a reversed range after %s is set to %s', (boundLabel, date, expectedRange) => {
  const DatePicker = jest.fn(() => null);
  const onApply = jest.fn();
  render(
    <PlatformProvider platform={{ DatePicker }}>
      <DateRangeSheet
        visible
        title="Date"
        presets={[]}
        value={{ from: '2027-01-05', to: '2027-01-10' }}
        onApply={onApply}
        onClose={() => {}}
      />
    </PlatformProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${boundLabel}:`) }));
  act(() => DatePicker.mock.lastCall[0].onConfirm(date));
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  expect(onApply).toHaveBeenCalledWith(expectedRange, null);
});
