import {
  addCalendarDays,
  ORDER_STATUSES,
  PRIORITIES,
  SERVER_ORDER_SORTS,
} from '@constancia/domain';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { getToday } from '../../server/src/dependencies';
import { createZoneFixture } from '../../server/src/testing/fixtures';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { countOptions, filterOrders, searchOrders } from '../../src/services/orders/filterOrders';
import { buildOrderListQuery } from '../../src/services/orders/orderFilter';
import { sortOrders } from '../../src/services/orders/sortOrders';
import { startSyncedPhone } from './testing/server-phone';

const SEED = 20_270_107;
const ORDER_COUNT = 250;
const RUN_COUNT = 120;
const NAMES = ['Elena Muñoz', 'ÁLVARO MUNOZ', 'Güido 100% Gas', 'Bodega_Sol', "O'Higgins \\ Hnos"];
const ADDRESSES = ['Av. Perú 10', 'Jr. Junín 100', 'Calle Ñandú 7'];
const SEARCH_TERMS = [
  'munoz',
  'MUÑ',
  'alv',
  'güi',
  '100',
  '%',
  '_',
  "'",
  '\\',
  'av.',
  'r-1',
  'ñan',
];

const { server, team } = setUpServerSuite({}, { time: null });

const createSelectionArbitrary = (values) => fc.oneof(fc.constant([]), fc.subarray([...values]));

it('lists the same ids, in the same order and with the same counts, as GET /orders', async () => {
  const today = getToday(server);
  const zoneIds = [
    team.zone.id,
    (await createZoneFixture(server)).id,
    (await createZoneFixture(server)).id,
  ];
  const date = fc.integer({ min: -3, max: 3 }).map((dayCount) => addCalendarDays(today, dayCount));
  const order = fc.record({
    idPrefix: fc.constantFrom('a', 'B', '_', '-', '9'),
    status: fc.constantFrom(...ORDER_STATUSES),
    priority: fc.constantFrom(...PRIORITIES),
    zoneId: fc.constantFrom(...zoneIds),
    dueDate: date,
    rescheduledTo: fc.option(date, { freq: 2 }),
    routeSequence: fc.option(fc.nat(20)),
    customer: fc.record({
      name: fc.constantFrom(...NAMES),
      address: fc.constantFrom(...ADDRESSES),
    }),
  });
  await Promise.all(
    fc.sample(order, { seed: SEED, numRuns: ORDER_COUNT }).map(({ idPrefix, ...values }, index) =>
      team.createOrder({
        ...values,
        id: `${idPrefix}${index}`,
        receiptNumber: `R-${index}`,
        rescheduledTo: values.rescheduledTo ?? (values.status === 'rescheduled' ? today : null),
      }),
    ),
  );

  // After a restart, the session's orders are those that it read back from SQLite.
  const phone = await startSyncedPhone(server, team.courier.id);
  onTestFinished(phone.stop);
  await phone.openSession();
  const { api, stores } = phone.session;
  const { orders } = stores.orders.getState();
  expect(orders).toHaveLength(ORDER_COUNT);

  const filter = fc.record({
    statuses: createSelectionArbitrary(ORDER_STATUSES),
    zoneIds: createSelectionArbitrary(zoneIds),
    priorities: createSelectionArbitrary(PRIORITIES),
    date: fc.oneof(
      fc.constantFrom(null, 'today'),
      fc
        .tuple(date, date)
        .map((dates) => dates.toSorted())
        .map(([from, to]) => ({ from, to })),
    ),
  });
  const search = fc.subarray(SEARCH_TERMS, { maxLength: 2 }).map((terms) => terms.join(' '));
  let nonEmptyCount = 0;

  await fc.assert(
    fc.asyncProperty(
      filter,
      search,
      fc.constantFrom(...SERVER_ORDER_SORTS),
      async (filter, search, sort) => {
        const query = { ...buildOrderListQuery(filter, search, today), sort, limit: 60 };
        const pages = [await api.listOrders({ ...query, includeCounts: true })];
        while (pages.at(-1).nextCursor)
          pages.push(await api.listOrders({ ...query, cursor: pages.at(-1).nextCursor }));

        const matches = searchOrders(sortOrders(orders, sort), search);
        const entries = filterOrders(matches, filter, today);
        expect(entries.map(({ id }) => id)).toEqual(
          pages.flatMap(({ items }) => items.map(({ id }) => id)),
        );
        expect({
          total: entries.length,
          status: countOptions(matches, filter, today, 'status'),
          zone: countOptions(matches, filter, today, 'zone'),
          priority: countOptions(matches, filter, today, 'priority'),
        }).toEqual(pages[0].counts);
        if (entries.length > 0) nonEmptyCount += 1;
      },
    ),
    { seed: SEED, numRuns: RUN_COUNT },
  );
  expect(nonEmptyCount).toBeGreaterThan(RUN_COUNT / 2);
});
