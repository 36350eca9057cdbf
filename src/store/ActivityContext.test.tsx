import { fireEvent, render, screen } from '@testing-library/react-native';
import { SearchBox } from '../components/SearchBox';
import { TextField } from '../components/TextField';
import '../i18n/i18n';
import { ActivityContext } from './ActivityContext';

it.each([
  ['TextField', TextField, { label: 'Name' }],
  ['SearchBox', SearchBox, { placeholder: 'Name' }],
])('records typing in a %s as activity', (_name, Field, props) => {
  const recordActivity = jest.fn();
  const onChangeText = jest.fn();
  render(
    <ActivityContext value={recordActivity}>
      <Field {...props} value="" onChangeText={onChangeText} />
    </ActivityContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rosa');
  expect(recordActivity).toHaveBeenCalledTimes(1);
  expect(onChangeText).toHaveBeenCalledWith('Rosa');
});
