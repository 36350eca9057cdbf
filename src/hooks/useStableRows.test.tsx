import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useStableRows } from './useStableRows';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const UPDATED_PROPS = { items: ['d', 'c', 'a'], listKey: 'all' };

function renderUpdatedRows() {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const hook = renderHook(({ items, listKey }) => useStableRows(items, String, listKey), {
    initialProps: { items: ['a', 'b', 'c'], listKey: 'all' },
  });
  hook.rerender(UPDATED_PROPS);
  return hook;
}

const describeRows = ({ result }) =>
  result.current.rows.map(({ key, isRemoved }) => (isRemoved ? `${key} removed` : key));

it('keeps each row at its index when items leave, arrive and change order', () => {
  const hook = renderUpdatedRows();
  expect(describeRows(hook)).toEqual(['a', 'b removed', 'c', 'd']);
  expect(hook.result.current.isOutdated).toBe(true);

  hook.rerender({ items: ['e', 'b'], listKey: 'all' });
  expect(describeRows(hook)).toEqual(['a removed', 'b', 'c removed', 'd removed', 'e']);
});

it.each([
  ['resetRows', (hook) => act(() => hook.result.current.resetRows())],
  ['another listKey', (hook) => hook.rerender({ ...UPDATED_PROPS, listKey: 'incidents' })],
  [
    'a change of focus',
    (hook) => {
      jest.mocked(useIsFocused).mockReturnValue(false);
      hook.rerender(UPDATED_PROPS);
    },
  ],
])('follows the source list again after %s', (_, triggerReset) => {
  const hook = renderUpdatedRows();
  triggerReset(hook);
  expect(describeRows(hook)).toEqual(UPDATED_PROPS.items);
  expect(hook.result.current.isOutdated).toBe(false);
});
