import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { computeSha256 } from '../../server/src/checksum';
import { setUpIntegrationSuite } from '../../server/src/integration/testing/integration-suite';
import { getEvidenceKey } from '../../server/src/storage/evidence-storage';
import { generateTestId, type OrderFixture } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createIncidentRequest,
  createJpegFixture,
  createStatusRequest,
  decideReview,
  SIGNATURE_FIXTURE,
} from '../../server/src/testing/requests';

const IMAGE_DIRECTORY = 'screenshots/certificate';
const PHOTO_COLORS = ['#ff0000', '#00ff00', '#0000ff'];
const COMPANY_NAME = 'Gas Natural del Pacífico S.A.';
const { server, team, queryRows, putItems, storeOrder, createZoneItem } = setUpIntegrationSuite({
  COMPANY_NAME,
});

const repeatToLength = (text: string, length: number) => `${''.padEnd(length - 1, `${text} `)}Ñ`;
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

async function recordDelivery(order: OrderFixture, values = {}, uploadCount = Infinity) {
  const signaturePath = `${generateTestId('s')}.json`;
  const photoPaths = PHOTO_COLORS.map(() => `${generateTestId('p')}.jpg`);
  const request = createDeliveryRequest(order, { signaturePath, photoPaths, ...values });
  await team.courier.api.post('/deliveries', request);
  const contents = [
    JSON.stringify(SIGNATURE_FIXTURE),
    ...(await Promise.all(PHOTO_COLORS.map((color) => createJpegFixture(color, 1200, 1600)))),
  ].slice(0, uploadCount);
  for (const [index, content] of contents.entries()) {
    const form = createEvidenceForm([signaturePath, ...photoPaths][index], content);
    expect((await team.courier.api.post('/photos', form)).status).toBe(201);
  }
  return { id: request.id, checksums: contents.map(computeSha256) };
}

/** Saves the page as an image to look at, and checks that it is one page with no overlapping words. */
async function readCertificate(
  visitId: string,
  language: string,
  imageName: string,
  resourceName = 'deliveries',
) {
  const path = `/${resourceName}/${visitId}/certificate?language=${language}`;
  const { body: input } = await team.supervisor.api.get(path);
  const runPoppler = (program: string, ...options: string[]) =>
    execFileSync(program, options, { input, encoding: 'utf8' });
  mkdirSync(IMAGE_DIRECTORY, { recursive: true });
  runPoppler('pdftoppm', '-png', '-singlefile', '-', `${IMAGE_DIRECTORY}/${imageName}`);

  const layout = runPoppler('pdftotext', '-bbox', '-', '-');
  const boxes = [...layout.matchAll(/xMin="(.+)" yMin="(.+)" xMax="(.+)" yMax="(.+?)"/g)].map(
    (match) => match.slice(1).map(Number),
  );
  const overlappingBoxes = boxes.filter(([left, top, right, bottom], index) =>
    boxes
      .slice(0, index)
      .some(
        (box) => left + 1 < box[2] && box[0] + 1 < right && top + 1 < box[3] && box[1] + 1 < bottom,
      ),
  );
  expect(layout.match(/<page /g)).toHaveLength(1);
  expect(overlappingBoxes).toEqual([]);
  return runPoppler('pdftotext', '-raw', '-', '-').replace(/\s+/g, ' ');
}

function expectTexts(certificateText: string, expectedTexts: string[]) {
  const missingTexts = expectedTexts.filter(
    (text) => !removeWhitespace(certificateText).includes(removeWhitespace(text)),
  );
  expect(missingTexts).toEqual([]);
}

describe('the rendered certificate', () => {
  it('shows the delivery in local time, with each photo and every checksum', async () => {
    const order = await team.createOrder({ customer: { accountNumber: '0045-118822' } });
    const capturedAt = '2027-01-07T00:30:05.000Z';
    const { id, checksums } = await recordDelivery(order, {
      capturedAt,
      lat: -12.0851,
      receiverDocument: '40123456',
    });

    expectTexts(await readCertificate(id, 'es', 'delivered-es'), [
      'Recibo entregado',
      '6 de enero de 2027',
      '19:30:05',
      order.receiptNumber,
      order.customer.address,
      'Rosa Huamán Torres (Titular)',
      '-12.085100, -77.035000',
      '11 m',
      'Cuenta 0045-118822',
      'Documento de identidad 40123456',
      COMPANY_NAME,
      ...checksums,
    ]);
    const pixels = await sharp(`${IMAGE_DIRECTORY}/delivered-es.png`)
      .resize(40)
      .threshold(128, { greyscale: false })
      .raw()
      .toBuffer();
    const colors = (pixels.toString('hex').match(/.{6}/g) ?? []).map((color) => `#${color}`);
    expect(colors).toEqual(expect.arrayContaining(PHOTO_COLORS));
  });

  it('holds every accented character of every field at its maximum length', async () => {
    const name = repeatToLength('María Ángeles Ñahuincopa Güémez de la Peña', 200);
    const address = repeatToLength('Prolongación Jirón Áncash, Urbanización José Gálvez', 300);
    const receiverName = repeatToLength('Íñigo Úrsulo Ibáñez-Çelik D’Ávila', 80);
    const userName = repeatToLength('José Óscar Núñez Añaños', 200);
    const zoneName = repeatToLength('San Martín de Porres y Rímac', 200);
    const note = repeatToLength('¿Quién firmó? La señora dice:\n«jamás llegó».', 500);
    const receiptNumber = 'W'.repeat(64);
    await queryRows('update zones set name = $1 where id = $2', [zoneName, team.zone.id]);
    await queryRows('update users set name = $1 where $2 = any(zone_ids)', [
      userName,
      team.zone.id,
    ]);
    const orderValues = {
      id: 'o'.repeat(128),
      receiptNumber,
      customer: { name, address, accountNumber: '8'.repeat(64) },
    };
    const order = await team.createOrder(orderValues);
    const { id, checksums } = await recordDelivery(order, {
      id: '1x2-'.repeat(16),
      receiverName,
      receiverDocument: 'W'.repeat(20),
    });
    const incident = createIncidentRequest(
      await team.createOrder({ customer: { name, address } }),
      { reason: 'other', note },
    );
    await team.courier.api.post('/incidents', incident);

    const values = [name, address, receiverName, userName, zoneName, receiptNumber];
    const expectedTexts = [...values, order.id, id, ...checksums];
    expectTexts(await readCertificate(id, 'es', 'longest-es'), expectedTexts);
    expectTexts(await readCertificate(id, 'en', 'longest-en'), expectedTexts);
    expectTexts(await readCertificate(incident.id, 'es', 'longest-incident-es', 'incidents'), [
      name,
      note,
    ]);
  });

  it('keeps its facts when the customer, the order and the zone change', async () => {
    const { item, order, customer } = await storeOrder();
    const { id } = await recordDelivery(order);
    const expectedText = await readCertificate(id, 'en', 'delivered-en');

    await putItems('customers', [
      { ...customer, name: 'Pedro Zevallos', address: 'Jr. Otro 99', lat: -12.2, lng: -77.1 },
    ]);
    await putItems('orders', [{ ...item, receiptNumber: 'R-OTHER', dueDate: '2027-03-01' }]);
    await putItems('zones', [createZoneItem({ name: 'Surco' })]);

    expectTexts(expectedText, [customer.name, customer.address, item.receiptNumber]);
    expect(await readCertificate(id, 'en', 'delivered-en')).toBe(expectedText);
    expect(expectedText).not.toContain('reconstructed');
  });

  it('says when its facts were reconstructed', async () => {
    const { id } = await recordDelivery(await team.createOrder());
    await queryRows(
      `update visits set snapshot = snapshot || '{"isReconstructed": true}' where id = $1`,
      [id],
    );

    expect(await readCertificate(id, 'en', 'reconstructed-en')).toContain('were reconstructed');
  });

  it('prints a reference that finds its visit', async () => {
    const { id } = await recordDelivery(await team.createOrder(), {}, 0);
    const [, reference] = /Reference (\S+)/.exec(await readCertificate(id, 'en', 'reference-en'));

    const { body } = await team.supervisor.api.get(
      `/certificates?reference=${reference.toLowerCase().replaceAll('-', ' ')}`,
    );

    expect(body.items).toMatchObject([{ reference, visit: { id } }]);
  });

  it("shows a review's state, and neither its reasons nor the supervisor's comment", async () => {
    const { id } = await recordDelivery(await team.createOrder(), { locationMocked: true });

    const pendingText = await readCertificate(id, 'en', 'pending-en');
    await decideReview(team.supervisor, id, 'rejected', 'Second warning this month');
    const rejectedText = await readCertificate(id, 'en', 'rejected-en');

    expect(pendingText).toContain('Delivery waiting for review');
    expect(rejectedText).toContain('Delivery rejected in review');
    expect(pendingText + rejectedText).not.toMatch(/Delivered|Simulated|warning/);
  });

  it('states each file that is not uploaded, lost or altered', async () => {
    const { id } = await recordDelivery(await team.createOrder(), {}, 3);
    const rows = await queryRows(
      "select path from evidence_files where visit_id = $1 and path like '%.jpg'",
      [id],
    );
    const [lostPath, alteredPath] = rows.map(({ path }) =>
      join(server.config.EVIDENCE_URL, getEvidenceKey(path)),
    );
    rmSync(lostPath);
    writeFileSync(alteredPath, await createJpegFixture());

    const text = await readCertificate(id, 'en', 'missing-files-en');

    expect(text).toContain(
      'File missing or damaged Photo 1 File missing or damaged Photo 2 Not uploaded yet Photo 3',
    );
  });

  it("shows an incident's reason and new date, and not the courier's note", async () => {
    const incident = createIncidentRequest(await team.createOrder(), {
      reason: 'customer_absent',
      note: 'Perro agresivo',
      outcome: 'rescheduled',
      rescheduledTo: '2027-01-09',
    });
    await team.courier.api.post('/incidents', incident);

    const text = await readCertificate(incident.id, 'es', 'incident-es', 'incidents');

    expectTexts(text, [
      'Constancia de visita',
      'recibo no entregado',
      'Cliente ausente',
      'Reprogramada para 9 ene 2027',
    ]);
    expect(text).not.toContain(incident.note);
  });

  it('never calls a conflicting or a reopened delivery delivered', async () => {
    const order = await team.createOrder({ unattendedAllowed: true });
    const withoutFiles = { signaturePath: null, photoPaths: [] };
    const handover = { handoverMethod: 'mailbox', receiverName: null, receiverRelation: null };
    const reopened = await recordDelivery(order, { ...withoutFiles, ...handover }, 0);
    const conflicting = await recordDelivery(order, withoutFiles, 0);
    const reopening = createStatusRequest({ ...order, version: order.version + 1 }, 'pending');
    await team.supervisor.api.post(`/orders/${order.id}/status`, reopening);

    const heldText = await readCertificate(conflicting.id, 'en', 'held-en');
    await queryRows("update visits set review_state = 'accepted' where id = $1", [conflicting.id]);
    const reopenedText = await readCertificate(reopened.id, 'en', 'reopened-en');
    const conflictingText = await readCertificate(conflicting.id, 'en', 'not-applied-en');

    expectTexts(reopenedText, ['the order was reopened', 'In the mailbox', 'No photos were taken']);
    expectTexts(heldText, ['Delivery waiting for review']);
    expectTexts(conflictingText, ['Delivery not applied to the order']);
    expect(reopenedText + heldText + conflictingText).not.toContain('Delivered');
  });
});
