import { expect, it, onTestFinished } from 'vitest';
import fc from 'fast-check';
import { createDeliveryRequest } from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { searchOrders } from '../../src/services/orders/filterOrders';
import { sortOrders } from '../../src/services/orders/sortOrders';
import { startSyncedPhone } from './testing/server-phone';

const { server, team, queryRows } = setUpServerSuite({}, { time: null });

const joinParts = (...parts) =>
  fc.tuple(...parts.map((values) => fc.constantFrom(...values))).map((values) => values.join(''));
// Few distinct parts, so that many addresses contain or permute one another.
const STREETS = ['Av. Perú ', 'Prol. Av. Perú ', 'Jr. Junín N° ', 'Av. 2 de Mayo ', 'Calle 12 '];
const SETTLEMENTS = ['', 'AA.HH. José Gálvez ', 'A.H. Huaycán Zona E ', 'Sector 2 Grupo 12 '];
const NUMBERS = ['2', '12', '20', '120', '212'];
const addressArbitrary = fc.oneof(
  joinParts(STREETS, NUMBERS),
  joinParts(STREETS, NUMBERS, [', Dpto. ', ' Int. '], ['2', '12', '2-B', '120']),
  joinParts(SETTLEMENTS, ['Mz. '], ['A', 'E', 'Ñ', 'E-1', 'L'], [' Lt. '], NUMBERS),
);

const removeAccents = (text) => text.normalize('NFD').replace(/\p{M}/gu, '');
const removePunctuation = (text) => text.replace(/[.,°-]/g, '');

async function searchServer(user, path, query) {
  const { body } = await user.api.get(`${path}?${new URLSearchParams({ limit: '1', ...query })}`);
  return body;
}

it("ranks an order first for its own address, in Orders, History and a supervisor's search", async () => {
  const addresses = new Set(fc.sample(addressArbitrary, { seed: 20_270_108, numRuns: 110 }));
  const orders = [];
  for (const address of addresses) {
    const receiptNumber = `S001-00${49_100 + orders.length}`;
    const order = await team.createOrder({ receiptNumber, customer: { address } });
    await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    orders.push(order);
  }
  const phone = await startSyncedPhone(server, team.courier.id);
  onTestFinished(phone.stop);
  const localOrders = sortOrders(phone.listOrders(), 'route');
  expect(localOrders.length).toBeGreaterThan(60);

  for (const [index, { customer }] of orders.entries()) {
    const { address } = customer;
    const spellings = [address, removeAccents(address)].flatMap((text) => [
      text,
      removePunctuation(text),
    ]);
    for (const search of new Set(spellings)) {
      const scope = index % 2 === 0 ? 'recent' : 'all';
      const [orderPage, historyPage] = await Promise.all([
        searchServer(team.supervisor, '/orders', { search, scope }),
        searchServer(team.courier, '/history', { search }),
      ]);
      const listing = await phone.session.history.readListing({ range: null, search }, 1);
      const firstAddresses = [
        listing.items[0]?.entry.address,
        searchOrders(localOrders, search)[0]?.customer.address,
        orderPage.items[0]?.customer.address,
        historyPage.items[0]?.address,
      ];
      expect(new Set(firstAddresses), search).toEqual(new Set([address]));
    }
  }
});

it('pages History by rank, and searches the facts at the time of the visit', async () => {
  const addresses = [
    'Mz. E Lt. 2',
    'Urb. Sol Mz. E Lt. 2',
    'Urb. Mar Mz. E Lt. 2',
    'Sector 2 Mz. E Lt. 7',
  ];
  const orders = [];
  for (const [index, address] of addresses.entries()) {
    const order = await team.createOrder({ customer: { address } });
    const capturedAt = new Date(Date.now() - (9 - index) * 1000).toISOString();
    await team.courier.api.post('/deliveries', createDeliveryRequest(order, { capturedAt }));
    orders.push(order);
  }
  await queryRows(`update customers set address = 'Av. Nueva 1' where zone_id = '${team.zone.id}'`);
  await queryRows(
    `update orders set search_text = 'av. nueva 1' where zone_id = '${team.zone.id}'`,
  );

  async function listAddresses(search) {
    const pages = [await searchServer(team.courier, '/history', { search })];
    while (pages.at(-1).nextCursor)
      pages.push(
        await searchServer(team.courier, '/history', { search, cursor: pages.at(-1).nextCursor }),
      );
    return pages.flatMap(({ items }) => items.map(({ address }) => address));
  }

  expect(await listAddresses('mz e lt 2')).toEqual([0, 2, 1, 3].map((index) => addresses[index]));
  expect(await listAddresses(orders[3].qrValue)).toEqual([addresses[3]]);
  expect(await listAddresses('nueva')).toEqual([]);
});
