import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_ARCHIVE_RECEIPT_COUNT } from '@constancia/domain';
import Papa from 'papaparse';
import { expect, it, onTestFinished, vi } from 'vitest';
import { setUpIntegrationSuite } from '../../server/src/integration/testing/integration-suite';
import { createTeamFixture, generateTestId } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createIncidentRequest,
  createJpegFixture,
} from '../../server/src/testing/requests';
import { createTemporaryDirectory, runCli } from './testing/operator';

const { server, team, queryRows, putItems, storeOrder } = setUpIntegrationSuite();

async function recordVisits() {
  const [delivered, refused, open] = [
    await team.createOrder({ receiptNumber: `../${generateTestId('S')}` }),
    await team.createOrder(),
    await team.createOrder(),
  ];
  const photoPaths = [`${generateTestId('p')}.jpg`, `${generateTestId('p')}.jpg`];
  const photo = await createJpegFixture();
  await team.courier.api.post('/deliveries', createDeliveryRequest(delivered, { photoPaths }));
  await team.courier.api.post('/photos', createEvidenceForm(photoPaths[0], photo));
  await team.courier.api.post('/incidents', createIncidentRequest(refused));
  const receiptNumbers = [delivered, refused, open].map(({ receiptNumber }) => receiptNumber);
  return { receiptNumbers, photo, missingPath: photoPaths[1] };
}

/** Extracts the archive, and verifies that its checksums cover every other file. */
async function extractArchive(content: Buffer) {
  const archivePath = join(await createTemporaryDirectory(), 'archive.zip');
  const directory = await createTemporaryDirectory();
  await writeFile(archivePath, content);
  const runInDirectory = (program: string, ...options: string[]) =>
    execFileSync(program, options, { cwd: directory, encoding: 'utf8' });
  const entryNames = runInDirectory('unzip', '-Z1', archivePath).trim().split('\n');
  runInDirectory('unzip', '-q', archivePath);
  expect(runInDirectory('sha256sum', '--check', 'SHA256SUMS')).toBe(
    entryNames
      .slice(0, -1)
      .map((name) => `${name}: OK\n`)
      .join(''),
  );
  const indexRows = Papa.parse(await readFile(join(directory, 'index.csv'), 'utf8'), {
    header: true,
  }).data;
  return {
    directory,
    indexRows,
    readPdfText: (path: string) => runInDirectory('pdftotext', path, '-'),
  };
}

it('streams certificates, original files, an index and checksums in one request', async () => {
  const { receiptNumbers, photo, missingPath } = await recordVisits();
  const { receiptNumber: otherZoneNumber } = await (await createTeamFixture(server)).createOrder();

  const { body } = await team.supervisor.api.post('/certificates/archive', {
    receiptNumbers: [...receiptNumbers, receiptNumbers[0], 'S999-1', otherZoneNumber],
    language: 'es',
  });

  const { directory, indexRows, readPdfText } = await extractArchive(body);
  expect(indexRows).toMatchObject([
    { receiptNumber: receiptNumbers[0], result: 'delivered_on_time', missingFiles: missingPath },
    { result: 'not_delivered', visitKind: 'incident' },
    { result: 'open', certificate: '' },
    { result: 'unknown', receiptNumber: 'S999-1' },
    { result: 'unknown', receiptNumber: otherZoneNumber, orderId: '' },
  ]);
  expect(await readFile(join(directory, indexRows[0].files))).toEqual(photo);
  expect(readPdfText(indexRows[0].certificate)).toContain(indexRows[0].reference);
  expect(readPdfText(indexRows[1].certificate)).toContain('Constancia de visita');
});

it('finds a bill by both numbers when a load renumbered it between scan and upload', async () => {
  const { item, order } = await storeOrder();
  const receiptNumbers = [item.receiptNumber, generateTestId('R')];
  server.setTime('2027-01-07T15:20:00Z');
  await putItems('orders', [{ ...item, receiptNumber: receiptNumbers[1] }]);
  const delivery = createDeliveryRequest(order);
  await team.courier.api.post('/deliveries', delivery);

  const { body } = await team.supervisor.api.post('/certificates/archive', { receiptNumbers });

  expect((await extractArchive(body)).indexRows).toMatchObject(
    receiptNumbers.map((receiptNumber) => ({ receiptNumber, visitId: delivery.id })),
  );
});

it('takes 1,000 receipt numbers and no more', async () => {
  const requestArchive = (length: number) =>
    team.supervisor.api.post('/certificates/archive', {
      receiptNumbers: Array.from({ length }, (_, index) => `X-${index}`),
    });

  const { body } = await requestArchive(MAX_ARCHIVE_RECEIPT_COUNT);

  expect((await extractArchive(body)).indexRows).toHaveLength(MAX_ARCHIVE_RECEIPT_COUNT);
  expect((await requestArchive(MAX_ARCHIVE_RECEIPT_COUNT + 1)).status).toBe(400);
});

it('fails the download when the storage fails in mid-stream', async () => {
  const { receiptNumbers } = await recordVisits();
  const readObject = vi
    .spyOn(server.evidenceStorage, 'readObject')
    .mockRejectedValue(new Error('Storage unavailable'));
  onTestFinished(() => readObject.mockRestore());

  await expect(
    team.supervisor.api.post('/certificates/archive', {
      receiptNumbers: receiptNumbers.toReversed(),
    }),
  ).rejects.toThrow();
});

it('writes the same archive with the operator command, and audits it', async () => {
  const { receiptNumbers } = await recordVisits();
  const directory = await createTemporaryDirectory();
  const [inputPath, outputPath] = [join(directory, 'receipts.txt'), join(directory, 'out.zip')];
  await writeFile(inputPath, `\uFEFF${receiptNumbers.join('\r\n')}\r\n\r\n S999-1 \r\n`);
  const { DATABASE_URL, EVIDENCE_URL, BUSINESS_TIME_ZONE } = server.config;

  const result = await runCli(['export-certificates', inputPath, outputPath], {
    DATABASE_URL,
    EVIDENCE_URL,
    BUSINESS_TIME_ZONE,
  });

  expect(result).toEqual({
    exitCode: 0,
    stderr: '',
    stdout: `Wrote ${outputPath}. Unknown receipt numbers: 1\nS999-1\n`,
  });
  expect((await extractArchive(await readFile(outputPath))).indexRows).toHaveLength(4);
  expect(await readdir(directory)).toEqual(['out.zip', 'receipts.txt']);
  expect(
    await queryRows(
      "select details from audit_entries where action = 'archive.exported' and user_id is null",
    ),
  ).toEqual([{ details: { receiptNumbers: [...receiptNumbers, 'S999-1'] } }]);
});
