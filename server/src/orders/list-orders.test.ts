import { MAX_RECENT_MATCH_COUNT, orderPageSchema } from '@constancia/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeamFixture } from '../testing/fixtures';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team, queryRows } = setUpServerSuite();

async function listReceipts(query, user = team.courier) {
  let receipts = '';
  let cursor = '';
  do {
    const page = orderPageSchema.parse(
      (await user.api.get(`/orders?limit=2&${query}${cursor}`)).body,
    );
    receipts += page.items.map((order) => order.receiptNumber).join('');
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursor);
  return receipts;
}

beforeEach(async () => {
  await team.createOrder({
    receiptNumber: 'A',
    routeSequence: 1,
    status: 'delivered',
    dueDate: '2027-01-01',
    cycle: '2026-12',
    proofIssue: 'rejected',
  });
  await team.createOrder({
    receiptNumber: 'B',
    routeSequence: 2,
    priority: 'low',
    customer: { name: 'Elena Muñoz' },
  });
  await team.createOrder({
    receiptNumber: 'C',
    routeSequence: 3,
    status: 'rescheduled',
    rescheduledTo: '2027-01-09',
  });
  await team.createOrder({
    receiptNumber: 'D',
    routeSequence: 4,
    status: 'rescheduled',
    dueDate: '2027-01-02',
    rescheduledTo: '2027-01-06',
  });
  await team.createOrder({
    receiptNumber: 'E',
    priority: 'high',
    status: 'en_route',
    dueDate: '2027-01-08',
  });
  await team.createOrder({ receiptNumber: 'F', routeSequence: 0, courierId: team.otherCourier.id });
});

describe('GET /orders', () => {
  it.each([
    ['', 'BDECA'],
    ['sort=priority', 'EDBCA'],
    ['sort=due_date', 'DBECA'],
    ['status=pending', 'BD'],
    ['status=pending,delivered&priority=normal', 'DA'],
    ['priority=low&priority=high', 'BE'],
    ['from=2027-01-08&to=2027-01-09', 'EC'],
    ['overdue=true', 'D'],
    ['search=MUNOZ%20arequipa', 'B'],
    ['search=%25', ''],
    ['zone=z_other', ''],
    ['cycle=2026-12', 'A'],
    ['proofIssue=rejected,in_review', 'A'],
    ['proofIssue=none', 'BDEC'],
    ['contractor=contractor_1', 'BDECA'],
    ['contractor=contractor_2', ''],
    ['search=arequipa&scope=recent', 'BDECA'],
  ])('pages through "%s" as "%s"', async (query, expectedReceipts) => {
    expect(await listReceipts(query)).toBe(expectedReceipts);
  });

  it('limits a courier to their orders and a supervisor to their zones', async () => {
    const otherTeam = await createTeamFixture(server);

    expect(await listReceipts(`courier=${team.otherCourier.id}`)).toBe('');
    expect(await listReceipts('', team.supervisor)).toBe('FBDECA');
    expect(await listReceipts(`zone=${team.zone.id}`, otherTeam.supervisor)).toBe('');
  });

  it('limits text to the scope, and finds an exact code at any date', async () => {
    const { qrValue, customerId } = await team.createOrder({
      receiptNumber: 'S001-77',
      status: 'delivered',
      statusChangedAt: '2026-03-01T15:00:00.000Z',
      customer: { name: 'Elena Ccori', accountNumber: 'AC-4410' },
    });

    expect(await listReceipts('scope=recent')).toBe('BDECA');
    expect(await listReceipts('scope=recent&search=elena')).toBe('B');
    expect(await listReceipts('search=elena')).toBe('BS001-77');
    expect(await listReceipts(`customer=${customerId}`)).toBe('S001-77');
    for (const code of ['S001-77', 's00177', 'AC-4410', qrValue, customerId]) {
      expect(await listReceipts(`scope=recent&search=${code}`)).toBe('S001-77');
      expect(await listReceipts(`scope=recent&search=${code}`, team.otherCourier)).toBe('');
    }
  });

  it('says when a recent search stopped at its limit, and still puts an exact code first', async () => {
    const { id } = await team.createOrder({ receiptNumber: 'Rosa', status: 'delivered' });
    await queryRows(
      `insert into orders (id, receipt_number, qr_value, customer_id, zone_id, courier_id, due_date,
        search_text, status_changed_at, created_at, updated_at)
      select id || n, n, id || n, customer_id, zone_id, courier_id, due_date,
        search_text, status_changed_at, created_at, updated_at
      from orders, generate_series(1, ${MAX_RECENT_MATCH_COUNT}) n where id = '${id}'`,
    );
    const getPage = async (scope) =>
      (
        await team.supervisor.api.get(
          `/orders?search=rosa&limit=1&includeCounts=true&scope=${scope}`,
        )
      ).body;

    expect(await getPage('recent')).toMatchObject({
      items: [{ id }],
      isTruncated: true,
      courierNames: { [team.courier.id]: team.courier.name },
    });
    expect(await getPage('all')).toMatchObject({
      items: [{ id }],
      isTruncated: false,
      counts: { total: MAX_RECENT_MATCH_COUNT + 6 },
    });
  });

  it.each(['rosa '.repeat(199), 'a1'.repeat(500), '\\ ( [ * 😀'])(
    'answers a long or symbolic search, case %#',
    async (search) => {
      const { status } = await team.courier.api.get(`/orders?search=${encodeURIComponent(search)}`);
      expect(status).toBe(200);
    },
  );

  it('counts each option under the other filters', async () => {
    const { body } = await team.courier.api.get(
      '/orders?includeCounts=true&status=pending&priority=normal',
    );

    expect(body.counts).toEqual({
      total: 1,
      status: { pending: 1, rescheduled: 1, delivered: 1 },
      priority: { low: 1, normal: 1 },
      zone: { [team.zone.id]: 1 },
    });
  });

  it.each([
    'status=lost',
    'priority=',
    'from=2027-02-30',
    'to=2027-01-01&from=2027-01-02',
    'limit=0',
    'cursor=abc',
  ])('names the parameter of %s', async (query) => {
    const { status, body } = await team.courier.api.get(`/orders?${query}`);

    expect(status).toBe(400);
    expect(body.detail).toMatch(new RegExp(`^${query.split('=')[0]}`));
  });
});
