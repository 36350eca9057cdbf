import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CardList } from './CardList';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const buildList = (names) => (
  <CardList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

it('ignores a layout event that arrives after its row was removed', () => {
  render(buildList(['first', 'second']));
  const { onLayout } = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.index === 1,
  ).props;
  screen.rerender(buildList(['first']));

  act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 120 } } }));

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.queryByText('second')).toBeNull();
});
