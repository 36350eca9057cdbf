import { MAX_GEOMETRY_POINTS } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { CUSTOMER_POSITION, generateTestId, ZONE_POLYGON } from '../testing/fixtures';
import { createDeliveryRequest } from '../testing/requests';
import { setUpIntegrationSuite } from './testing/integration-suite';

const {
  team,
  putItems,
  createZoneItem,
  createCustomerItem,
  createOrderItem,
  storeCustomer,
  storeOrder,
  readOrder,
} = setUpIntegrationSuite();

const { lat, lng } = CUSTOMER_POSITION;
const EXCHANGED_POSITION = { lat: lng, lng: lat };
const EXCHANGED_POLYGON = ZONE_POLYGON.map((point) => point.toReversed());
const AXIS_ORDER_CAUSE = expect.stringContaining('Latitude and longitude are exchanged');

/** A closed GeoJSON ring around the default customer, with altitudes. */
function createRing(radiusDegrees: number, pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * (index % (pointCount - 1))) / (pointCount - 1);
    return [lng + radiusDegrees * Math.cos(angle), lat + radiusDegrees * Math.sin(angle), 154];
  });
}

const putGeometry = (type: string, coordinates: unknown[]) =>
  putItems('zones', [createZoneItem({ polygon: undefined, geometry: { type, coordinates } })]);

async function listReviewReasonsAt(position) {
  const order = await team.createOrder({ customer: { lat: null, lng: null } });
  return (await team.courier.api.post('/deliveries', createDeliveryRequest(order, position))).body
    .reviewReasons;
}

describe('implausible coordinates', () => {
  it.each([
    ['zero_coordinates', { lat: 0, lng: 0 }],
    ['lat_lng_exchanged', EXCHANGED_POSITION],
    ['sign_inverted', { lat: -lat }],
    ['far_from_zone', { lat: lat - 0.2 }],
  ])(
    'are discarded with cause=%s, so that a delivery at the door is not flagged',
    async (cause, position) => {
      const customer = createCustomerItem(position);
      const items = [createCustomerItem({ lat: lat - 0.18 }), customer];
      const item = createOrderItem(customer);

      const { body } = await putItems('customers', items);
      await putItems('orders', [item]);

      const order = await readOrder(item);
      expect(body.warnings).toMatchObject([{ index: 1, id: customer.id, cause }]);
      expect(order.customer).toMatchObject({ lat: null, lng: null });
      expect(
        (await team.courier.api.post('/deliveries', createDeliveryRequest(order))).body.reviewState,
      ).toBe('none');
      expect((await putItems('customers', items)).body).toMatchObject({
        unchangedCount: 2,
        warnings: body.warnings,
      });
    },
  );

  it('are discarded when a stored customer moves to a distant zone', async () => {
    const polygon = ZONE_POLYGON.map((point) => [point[0] + 1, point[1]]);
    const zone = createZoneItem({ id: generateTestId('z'), polygon });
    const moved = { ...(await storeCustomer()), lat: undefined, lng: undefined, zoneId: zone.id };
    await putItems('zones', [zone]);

    expect((await putItems('customers', [moved])).body.warnings).toMatchObject([{ id: moved.id }]);
  });
});

describe('a redrawn zone', () => {
  it('discards the coordinates of the few customers that it leaves far outside', async () => {
    for (const position of [{}, {}]) await storeCustomer(position);
    const order = await team.createOrder({ customer: { lat: lat - 0.18 } });
    const polygon = ZONE_POLYGON.map((point) => [point[0] + 0.05, point[1]]);

    const { body } = await putItems('zones', [createZoneItem({ polygon })]);

    expect(body).toMatchObject({ updatedCount: 1, warnings: [{ id: order.customerId }] });
    expect((await readOrder(order)).customer.lat).toBeNull();
  });

  it('is refused when it is far from most of them', async () => {
    const { item } = await storeOrder();
    const polygon = ZONE_POLYGON.map((point) => [-point[0], point[1]]);

    const { body } = await putItems('zones', [createZoneItem({ polygon })]);

    expect(body.errors).toMatchObject([
      { field: 'polygon', cause: expect.stringContaining('most of its customers') },
    ]);
    expect((await readOrder(item)).customer.lat).toBe(lat);
  });
});

describe('exchanged latitude and longitude', () => {
  it('refuse a batch of customers', async () => {
    const items = [{}, EXCHANGED_POSITION, EXCHANGED_POSITION].map((values) =>
      createCustomerItem(values),
    );

    expect((await putItems('customers', items)).body).toMatchObject({
      status: 422,
      errors: [{ index: 1, field: 'lat', cause: AXIS_ORDER_CAUSE }],
    });
  });

  it('in a new zone refuse its first customers, also among those of other zones', async () => {
    const zone = createZoneItem({ id: generateTestId('z'), polygon: EXCHANGED_POLYGON });
    const zoneIds = [...Array(5).fill(team.zone.id), zone.id, zone.id];
    await putItems('zones', [zone]);

    const { body } = await putItems(
      'customers',
      zoneIds.map((zoneId) => createCustomerItem({ zoneId })),
    );

    expect(body.errors).toMatchObject([{ index: 5, cause: AXIS_ORDER_CAUSE }]);
  });

  it('refuse a zone that has customers', async () => {
    await storeCustomer();

    expect(
      (await putItems('zones', [createZoneItem({ polygon: EXCHANGED_POLYGON })])).body.errors,
    ).toEqual([{ index: 0, field: 'polygon', cause: AXIS_ORDER_CAUSE }]);
    expect((await putGeometry('Polygon', [ZONE_POLYGON])).body.errors).toEqual([
      { index: 0, field: 'geometry', cause: AXIS_ORDER_CAUSE },
    ]);
  });
});

describe("a zone's geometry", () => {
  it('has holes and several parts, until a polygon replaces it', async () => {
    await putGeometry('MultiPolygon', [
      [createRing(0.01, 20), createRing(0.005, 20)],
      [createRing(0.001, 20)],
    ]);

    expect(await listReviewReasonsAt({ lat })).toEqual([]);
    expect(await listReviewReasonsAt({ lat: lat + 0.003 })).toEqual(['outside_zone_polygon']);
    expect(await listReviewReasonsAt({ lat: lat + 0.007 })).toEqual([]);

    await putItems('zones', [createZoneItem()]);
    expect(await listReviewReasonsAt({ lat: lat + 0.003 })).toEqual([]);
  });

  it('has up to 50,000 points, and can be resent unchanged', async () => {
    const ring = createRing(0.05, MAX_GEOMETRY_POINTS);

    expect((await putGeometry('Polygon', [ring])).body.updatedCount).toBe(1);
    expect((await putGeometry('Polygon', [ring])).body.unchangedCount).toBe(1);
    expect((await putGeometry('Polygon', [ring, createRing(0.01, 4)])).body.errors).toMatchObject([
      { cause: 'Expected at most 50000 points' },
    ]);
  });

  it.each([
    [
      'geometry.coordinates.0.1',
      [
        [
          [lng, lat],
          [278_500, 8_663_300],
          [lng, lat],
        ],
      ],
    ],
    ['geometry.coordinates.0', [[0, 2, 1, 3].map((index) => EXCHANGED_POLYGON[index])]],
    ['geometry.coordinates.0.0', [[EXCHANGED_POLYGON]]],
    ['geometry.coordinates', []],
  ])('is refused at %s', async (field, coordinates) => {
    expect((await putGeometry('Polygon', coordinates)).body.errors).toMatchObject([{ field }]);
  });
});
