import { expect, it } from 'vitest';
import { rankSearchMatches } from './search-ranking';
import { buildOrderSearchText } from './search-text';

const RECORDS = [
  ['a', 'S001-00493150', 'Rosa Elena Ccori', 'AA.HH. San Juan Mz. E Lt. 20'],
  ['b', 'S001-0049312', 'Elena Muñoz', 'AA.HH. San Juan Sector 2 Mz. E Lt. 7'],
  ['c', 'S001-0049315', 'Ccori Elena', 'AAHH San Juan Mz. E Lt. 2'],
  ['d', 'S001-0050001', "Iván O'Higgins", 'Av. Arequipa N° 245, Dpto. 3-B'],
  ['e', 'S001-0050245', 'Julio Soto', 'Av. Arequipa N° 2450'],
  ['f', 'S001-0050003', 'Julio Soto', 'Av. Arequipa N° 245'],
].map(([id, receiptNumber, name, address]) => ({
  id,
  receiptNumber,
  address,
  codes: [`20|${id}|QR`],
  searchText: buildOrderSearchText(receiptNumber, { name, address }),
}));

it.each([
  ['Mz. E Lt. 2', 'cb'],
  ['mz e lt 2', 'cb'],
  ['Mz.E Lt2', 'c'],
  ['AAHH', 'abc'],
  ['AA.HH.', 'abc'],
  ['S0010049315', 'ca'],
  ['s001-00493', 'abc'],
  ['315', 'c'],
  ['9315', 'ca'],
  ['15', ''],
  ['1004', ''],
  ['Ccori, Elena', 'ca'],
  ['elena ccori', 'ac'],
  ['ccori juan', 'ac'],
  ['Av Arequipa N 245', 'fde'],
  ['3b', 'd'],
  ['ohiggins IVAN', 'd'],
  ['unoz', 'b'],
  [' 20|e|QR\r\n', 'e'],
  ['soto ccori', ''],
  ['.*', ''],
  [' ', 'abcdef'],
])('ranks the matches of %j as %j', (search, expectedIds) => {
  const matches = rankSearchMatches(RECORDS, search, (record) => record);
  expect(matches.map(({ id }) => id).join('')).toBe(expectedIds);
});
