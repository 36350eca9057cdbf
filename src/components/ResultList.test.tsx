import { FlashList } from '@shopify/flash-list';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { ResultList } from './ResultList';

jest.mock('@shopify/flash-list', () => ({ FlashList: jest.fn() }));
FlashList.mockImplementation(({ data, renderItem, keyExtractor, ...viewProps }) => (
  <View {...viewProps}>
    {data.map((item) => (
      <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
    ))}
  </View>
));

const listProps = {
  testID: 'list',
  footer: null,
  getMinRowHeight: ({ id }) => (/\d/.test(id) ? 40 : 100),
  renderResult: ({ id }) => <Text testID="row">{id}</Text>,
  getResultKey: ({ id }) => id,
};
const buildList = (ids) => (
  <ResultList
    {...listProps}
    header={<Text>Search</Text>}
    results={[...ids].map((id) => ({ id }))}
  />
);
const readRowIds = () =>
  screen
    .queryAllByTestId('row')
    .map(({ props }) => props.children)
    .join('');
const setLayout = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });
const setScrollOffset = (y) =>
  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { y } } });

beforeEach(() => {
  render(buildList('abcdefgh'));
  setLayout(screen.getByTestId('list'), { width: 400, height: 450 });
  setLayout(screen.getByText('Search'), { width: 400, height: 200 });
});

it('shows new results without rendering FlashList again', () => {
  expect(readRowIds()).toBe('abc');
  FlashList.mockClear();

  screen.rerender(buildList('hgfe'));

  expect(readRowIds()).toBe('hgf');
  expect(FlashList).not.toHaveBeenCalled();
});

it('holds every result once while scrolled, and only the first screen at the top', () => {
  setScrollOffset(1);
  expect(readRowIds()).toBe('abcdefgh');
  setScrollOffset(-20);
  expect(readRowIds()).toBe('abc');
});

it.each([
  [50, 'abcde'],
  [900, 'a'],
])('draws past the bottom edge with headerHeight=%d', (height, expectedIds) => {
  setLayout(screen.getByText('Search'), { width: 400, height });
  expect(readRowIds()).toBe(expectedIds);
});

it('draws more rows where some are shorter', () => {
  screen.rerender(buildList('1a2b3c'));
  expect(readRowIds()).toBe('1a2b');
});

it('keeps its rows while the screen is hidden', () => {
  setLayout(screen.getByTestId('list'), { width: 0, height: 0 });
  expect(readRowIds()).toBe('abc');
});
