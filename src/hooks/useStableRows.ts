import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

export interface StableRow<Item> {
  key: string;
  item: Item;
  /** True when the item has left the source list. `item` is then an earlier listed value. */
  isRemoved: boolean;
}

export interface StableRows<Item> {
  rows: StableRow<Item>[];
  /** True when `resetRows` would remove or reorder a row. */
  isOutdated: boolean;
  resetRows: () => void;
}

function mergeRows<Item>(
  previousRows: StableRow<Item>[],
  items: readonly Item[],
  getKey: (item: Item) => string,
): StableRow<Item>[] {
  const rowByKey = new Map(previousRows.map((row) => [row.key, { ...row, isRemoved: true }]));
  for (const item of items) {
    rowByKey.set(getKey(item), { key: getKey(item), item, isRemoved: false });
  }
  return [...rowByKey.values()];
}

/**
 * Keeps each row of a live list at its index, so that a tap cannot reach another row: a removed
 * item stays, and a new one is appended. A change of `listKey` or of focus resets the rows.
 */
export function useStableRows<Item>(
  items: readonly Item[] | undefined,
  getKey: (item: Item) => string,
  listKey: string,
): StableRows<Item> {
  const resetKey = `${useIsFocused()}/${listKey}`;
  const [state, setState] = useState({ resetKey, rows: [] as StableRow<Item>[] });
  const rows = items ? mergeRows(state.resetKey === resetKey ? state.rows : [], items, getKey) : [];
  if (state.resetKey !== resetKey || state.rows.length !== rows.length) {
    setState({ resetKey, rows });
  }
  return {
    rows,
    isOutdated: rows.some(({ item }, index) => item !== items?.[index]),
    resetRows: () => setState({ resetKey, rows: [] }),
  };
}
