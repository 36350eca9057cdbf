import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../storage/schema';
import { createHistoryEntry, openSessionWithVisits } from '../testing/openSessionWithVisits';
import { resetHistoryCoverage } from './historyCoverage';

const VISIT_TIME = '2027-01-07T15:04:05Z';
const filter = { range: { from: '2027-01-01', to: '2027-01-07' }, search: '' };
const parseCsv = ({ content }) => parse(Buffer.from(content), { bom: true, columns: true });

async function exportRecords(entries, language = 'en') {
  return parseCsv(
    await (await openSessionWithVisits(entries)).history.createExport(filter, language),
  );
}

describe('createHistoryExport', () => {
  it('round-trips commas, quotes, line breaks and accents through an independent parser', async () => {
    const [customerName, address, note] = [
      'Muñoz, José "Pepe"',
      'Jr. Junín 1;\r\nDpto. 2',
      'Línea 1\n"2", 🐕',
    ];
    const entry = createHistoryEntry('rejected', VISIT_TIME, {
      customerName,
      address,
      visit: { note },
    });
    expect(await exportRecords([entry])).toMatchObject([
      {
        Customer: customerName,
        Address: address,
        Note: note,
        Outcome: 'Rejected',
        'Received by': '',
      },
    ]);
  });

  it.each(['=SUM(A1:A2)', '+51 999', '-1+1', '@name', '=1+1\nsecond line'])(
    'keeps the name %j as text, and negative coordinates as numbers',
    async (name) => {
      const entry = createHistoryEntry('delivered', VISIT_TIME, {
        customerName: name,
        visit: { receiverName: name },
      });
      expect(await exportRecords([entry])).toMatchObject([
        {
          Customer: `'${name}`,
          'Received by': `'${name}`,
          Latitude: '-12.12',
          Longitude: '-77.03',
        },
      ]);
    },
  );

  it.each([
    ['000123456789012345', '="000123456789012345"'],
    ['123456789012345678', '="123456789012345678"'],
    ['12-2026', '="12-2026"'],
    ['48213', '48213'],
    ['S001-0048213', 'S001-0048213'],
    ['="1"&A1', `'="1"&A1`],
  ])('keeps the receipt number %s intact in a spreadsheet', async (receiptNumber, expectedCell) => {
    const [record] = await exportRecords([
      createHistoryEntry('delivered', VISIT_TIME, { receiptNumber }),
    ]);
    expect(record['Receipt number']).toBe(expectedCell);
  });

  it('counts the same deliveries as History and Productivity, and says why another does not count', async () => {
    const session = await openSessionWithVisits(
      [
        { onTime: true },
        { onTime: undefined },
        { onTime: true, outcomeState: 'reopened' },
        { onTime: true, outcomeState: 'applied', reviewState: 'rejected' },
        { onTime: true, outcomeState: 'not_applied', reviewState: 'pending' },
      ].map((visit, index) =>
        createHistoryEntry('delivered', `2027-01-07T15:0${9 - index}:00Z`, { visit }),
      ),
    );
    const records = parseCsv(await session.history.createExport(filter, 'en'));

    expect(records.map((record) => [record.Outcome, record.Counts, record['On time']])).toEqual([
      ['Delivered', 'Yes', 'Yes'],
      ['Delivered', 'Yes', ''],
      ['Order reopened', 'No', 'No'],
      ['Proof rejected', 'No', 'No'],
      ['Waiting for review', 'No', 'No'],
    ]);
    expect((await session.history.readListing(filter, 1)).items[0]).toMatchObject({
      visitCount: 5,
      deliveredCount: 2,
      incidentCount: 0,
    });
    expect((await session.history.listDailyOutcomes('2027-01-07')).at(-1).delivered).toBe(2);
  });

  it("translates headers and values, and uses the company's time", async () => {
    expect(await exportRecords([createHistoryEntry('delivered', VISIT_TIME)], 'es')).toMatchObject([
      { Fecha: '2027-01-07', Hora: '10:04:05', Resultado: 'Entregada', Relación: 'Titular' },
    ]);
  });

  it('exports only the range and search, starts with a BOM and is audited', async () => {
    const session = await openSessionWithVisits([
      createHistoryEntry('delivered', VISIT_TIME, { address: 'Jr. Risso 318' }),
      createHistoryEntry('delivered', '2026-12-31T15:00:00Z', { address: 'Jr. Risso 320' }),
      createHistoryEntry('delivered', VISIT_TIME),
    ]);
    const file = await session.history.createExport({ ...filter, search: 'risso' }, 'en');

    expect(file.fileName).toBe('constancia-history_2027-01-01_2027-01-07.csv');
    expect(Buffer.from(file.content).subarray(0, 3).toString('hex')).toBe('efbbbf');
    expect(parseCsv(file)).toMatchObject([{ Address: 'Jr. Risso 318' }]);
    expect(await session.data.database.read((db) => db.select().from(auditEntries))).toMatchObject([
      { action: 'history.exported' },
    ]);
  });
});

describe('planHistoryExport', () => {
  it('reports the row limit, beyond which the oldest visits are left out', async () => {
    const session = await openSessionWithVisits(
      Array.from({ length: 5001 }, (_, index) =>
        createHistoryEntry(
          'delivered',
          new Date(Date.parse(VISIT_TIME) + index * 1000).toISOString(),
          {
            receiptNumber: `R${index}`,
          },
        ),
      ),
    );
    expect(await session.history.planExport(filter)).toMatchObject({
      matchCount: 5001,
      rowCount: 5000,
    });

    const records = parseCsv(await session.history.createExport(filter, 'en'));
    expect(records).toHaveLength(5000);
    expect(records.at(-1)['Receipt number']).toBe('R1');
  });

  it('reports, offline, a range that starts before the days that the phone holds', async () => {
    const session = await openSessionWithVisits([]);
    await session.data.database.write((db) => resetHistoryCoverage(db, '2027-01-07'));
    const widerFilter = { ...filter, range: { from: '2026-12-31', to: '2027-01-07' } };

    expect((await session.history.planExport(filter)).hasMissingDays).toBe(false);
    expect((await session.history.planExport(widerFilter)).hasMissingDays).toBe(true);
  });
});
