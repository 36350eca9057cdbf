import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { REVIEW_REASONS } from '@constancia/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { computeSha256 } from '../../server/src/checksum';
import { generateTestId, type OrderFixture } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
  createStatusRequest,
  SIGNATURE_FIXTURE,
} from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';

const IMAGE_DIRECTORY = 'screenshots/certificate';
const PHOTO_COLORS = ['#ff0000', '#00ff00', '#0000ff'];
const { team, queryRows } = setUpServerSuite();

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
async function readCertificate(deliveryId: string, language: string, imageName: string) {
  const path = `/deliveries/${deliveryId}/certificate?language=${language}`;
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
    const order = await team.createOrder();
    const capturedAt = '2027-01-07T00:30:05.000Z';
    const { id, checksums } = await recordDelivery(order, { capturedAt, lat: -12.0851 });

    expectTexts(await readCertificate(id, 'es', 'delivered-es'), [
      'Recibo entregado',
      '6 de enero de 2027',
      '19:30:05',
      order.receiptNumber,
      order.customer.address,
      'Rosa Huamán Torres (Titular)',
      '-12.085100, -77.035000',
      '11 m',
      'No requiere revisión',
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
    const comment = repeatToLength('¿Quién firmó? La señora dice:\n«jamás llegó».', 500);
    const receiptNumber = 'W'.repeat(64);
    await queryRows('update zones set name = $1 where id = $2', [zoneName, team.zone.id]);
    await queryRows('update users set name = $1 where $2 = any(zone_ids)', [
      userName,
      team.zone.id,
    ]);
    const orderValues = { id: 'o'.repeat(128), receiptNumber, customer: { name, address } };
    const order = await team.createOrder(orderValues);
    const { id, checksums } = await recordDelivery(order, { id: '1x2-'.repeat(16), receiverName });
    await queryRows(
      "update visits set review_state = 'pending', review_reasons = $1 where id = $2",
      [REVIEW_REASONS, id],
    );
    await team.supervisor.api.post('/reviews', { id, visitId: id, decision: 'rejected', comment });

    const values = [name, address, receiverName, userName, zoneName, comment, receiptNumber];
    const expectedTexts = [...values, order.id, id, ...checksums];
    expectTexts(await readCertificate(id, 'es', 'longest-es'), [
      ...expectedTexts,
      'Entrega rechazada en revisión',
    ]);
    expectTexts(await readCertificate(id, 'en', 'longest-en'), [
      ...expectedTexts,
      'Delivery rejected in review',
    ]);
  });

  it('says when a file has not been uploaded and a review is open', async () => {
    const { id } = await recordDelivery(await team.createOrder({ highValue: true }), {}, 2);

    const text = await readCertificate(id, 'en', 'pending-en');

    expectTexts(text, ['Delivery waiting for review', 'No biometric check']);
    expect(text).toContain('Photo 2 Not uploaded yet Photo 3 Not uploaded yet');
  });

  it('never calls a conflicting or a reopened delivery delivered', async () => {
    const order = await team.createOrder({ unattendedAllowed: true });
    const withoutFiles = { signaturePath: null, photoPaths: [] };
    const handover = { handoverMethod: 'mailbox', receiverName: null, receiverRelation: null };
    const reopened = await recordDelivery(order, { ...withoutFiles, ...handover }, 0);
    const conflicting = await recordDelivery(order, withoutFiles, 0);
    const reopening = createStatusRequest({ ...order, version: order.version + 1 }, 'pending');
    await team.supervisor.api.post(`/orders/${order.id}/status`, reopening);

    const reopenedText = await readCertificate(reopened.id, 'en', 'reopened-en');
    const conflictingText = await readCertificate(conflicting.id, 'en', 'not-applied-en');

    expectTexts(reopenedText, ['the order was reopened', 'In the mailbox', 'No photos were taken']);
    expectTexts(conflictingText, ['Delivery not applied to the order']);
    expect(reopenedText + conflictingText).not.toContain('Delivered');
  });
});
