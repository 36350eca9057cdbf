import { splitSearchTerms } from '@constancia/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildOrderIndex } from './orderIndex';
import { createOrderSearch } from './orderSearch';
import { createLocalOrder } from './testing/localOrderFixture';

const listIds = (entries) => entries.map(({ order }) => order.id);

it.each([
  ['munoz', ['a']],
  ['HUAMÁN', ['c']],
  [' 318  risso ', ['a']],
  ['s001-7', ['c']],
  ['soto soto', ['b']],
  ['elena soto', []],
  ['.*', []],
  [' ', ['a', 'b', 'c']],
])('searches name, address and receipt number for %j', (search, expectedIds) => {
  const orders = [
    createLocalOrder('a', { customer: { name: 'Elena Muñoz', address: 'Jr. Risso 318' } }),
    createLocalOrder('b', { customer: { name: 'Julio Soto' } }),
    createLocalOrder('c', { receiptNumber: 'S001-77', customer: { name: 'Rosa Huamán' } }),
  ];
  const { findMatches } = createOrderSearch(buildOrderIndex(orders, 'route'));
  expect(listIds(findMatches(search))).toEqual(expectedIds);
});

it('finds the orders whose own text has every term, in index order, for successive searches', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', 'Ñ', 'n', '😀', ' ', '\n'),
    maxLength: 4,
  });
  const fieldsArbitrary = fc.tuple(textArbitrary, textArbitrary, textArbitrary);
  fc.assert(
    fc.property(
      fc.array(fieldsArbitrary),
      fc.array(textArbitrary, { minLength: 1 }),
      (orderFields, searches) => {
        const orders = orderFields.map(([receiptNumber, name, address], index) =>
          createLocalOrder(`o${index}`, { receiptNumber, customer: { name, address } }),
        );
        const orderIndex = buildOrderIndex(orders, 'route');
        const { findMatches } = createOrderSearch(orderIndex);
        for (const search of searches) {
          const expectedEntries = orderIndex.filter(({ order }) =>
            splitSearchTerms(search).every((term) => order.searchText.includes(term)),
          );
          expect(listIds(findMatches(search))).toEqual(listIds(expectedEntries));
        }
      },
    ),
    { seed: 20_270_108 },
  );
});
