import { gzipSync } from 'node:zlib';
import {
  heatMapSchema,
  MAX_SIGNATURE_POINTS,
  MAX_STROKE_POINTS,
  orderPageSchema,
  reviewPageSchema,
} from '@constancia/domain';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { blockNonJpegLoaders } from '../../server/src/evidence/validate-evidence';
import { generateTestId } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
  createStatusRequest,
} from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';

const { server, team } = setUpServerSuite();

const LAST_INSTANT = '2999-12-31T23:59:59.9999Z';

const createSvg = (elementCount: number) =>
  gzipSync(
    `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${'<g/>'.repeat(elementCount)}</svg>`,
  );

const deliverOrder = async (values) =>
  team.courier.api.post('/deliveries', createDeliveryRequest(await team.createOrder(), values));

async function uploadListedFile(extension: string, content) {
  const path = `${generateTestId('f')}.${extension}`;
  await deliverOrder(extension === 'jpg' ? { photoPaths: [path] } : { signaturePath: path });
  return (await team.courier.api.post('/photos', createEvidenceForm(path, content))).status;
}

describe('a file that is expensive to decode', () => {
  it('is refused before any decoder sees it, as a 404 when no visit lists it', async () => {
    const decoderCalls = ['metadata', 'toBuffer'].map((name) => vi.spyOn(sharp.prototype, name));
    onTestFinished(() => void vi.restoreAllMocks());
    const svg = createSvg(900_000);

    const unlistedForm = createEvidenceForm('unlisted.jpg', svg);
    expect((await team.courier.api.post('/photos', unlistedForm)).status).toBe(404);
    expect(await uploadListedFile('jpg', svg)).toBe(422);

    for (const decoderCall of decoderCalls) expect(decoderCall).not.toHaveBeenCalled();
  });

  it('cannot be loaded at all once the other loaders are blocked', async () => {
    blockNonJpegLoaders();

    await expect(sharp(createSvg(1)).metadata()).rejects.toThrow('unsupported image format');
    expect(await uploadListedFile('jpg', await createJpegFixture())).toBe(201);
  });

  it('is a signature of at most MAX_SIGNATURE_POINTS, counted before it is parsed', async () => {
    const stroke = Array(MAX_STROKE_POINTS).fill([1, 2]);
    const strokes = Array(MAX_SIGNATURE_POINTS / MAX_STROKE_POINTS).fill(stroke);
    const uploadStrokes = (strokes) =>
      uploadListedFile('json', JSON.stringify({ width: 9, height: 9, strokes }));

    expect(await uploadStrokes(strokes)).toBe(201);
    const parseJson = vi.spyOn(JSON, 'parse');
    onTestFinished(() => parseJson.mockRestore());
    expect(await uploadStrokes([...strokes, [[1, 2]]])).toBe(422);
    expect(await uploadStrokes(Array(160).fill(stroke))).toBe(422);
    expect(await uploadStrokes([Array(2_500_000).fill(0)])).toBe(422);
    expect(parseJson.mock.calls.some(([text]) => String(text).includes('"strokes"'))).toBe(false);
  });
});

describe('an accepted boundary value', () => {
  it('leaves the heat map readable, also when it was stored unrounded', async () => {
    const { body: delivery } = await deliverOrder({ lat: 5e-324 });
    expect(delivery.lat).toBe(0);
    await server.database.$client.query("update visits set lat = '5e-324' where id = $1", [
      delivery.id,
    ]);

    const { body } = await team.supervisor.api.get('/reports/heat-map?north=90');

    expect(heatMapSchema.parse(body).totalDeliveryCount).toBe(1);
  });

  it('leaves Review and the order list readable', async () => {
    const order = await team.createOrder();
    const routeStart = { ...createStatusRequest(order, 'en_route'), occurredAt: LAST_INSTANT };

    expect((await deliverOrder({ capturedAt: LAST_INSTANT })).status).toBe(201);
    expect((await team.courier.api.post(`/orders/${order.id}/status`, routeStart)).status).toBe(
      200,
    );

    const { get } = team.supervisor.api;
    expect(reviewPageSchema.parse((await get('/reviews')).body).items).toHaveLength(1);
    expect(orderPageSchema.parse((await get('/orders')).body).items).toHaveLength(2);
  });
});
