import { heatMapSchema, reportSchema, teamPageSchema } from '@constancia/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeamFixture, createUserFixture } from '../testing/fixtures';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team, queryRows } = setUpServerSuite();
const { getBody, reopenOrder } = bindVisitActions(team);

async function deliverOrder(orderValues, values) {
  const order = await team.createOrder(orderValues);
  await team.courier.api.post('/deliveries', createDeliveryRequest(order, values));
  return order;
}

beforeEach(async () => {
  await deliverOrder({}, {});
  await deliverOrder({ dueDate: '2027-01-05' }, { lat: -12.1 });
  // 19:30 on 6 January in Lima.
  await deliverOrder({ dueDate: '2027-01-06' }, { capturedAt: '2027-01-07T00:30:00Z' });
  await reopenOrder(await deliverOrder({}, {}));
  await team.createOrder({ status: 'cancelled' });
  await team.courier.api.post('/incidents', createIncidentRequest(await team.createOrder()));
  await team.createOrder({ dueDate: '2027-01-04' });
  await team.createOrder({ courierId: team.otherCourier.id, status: 'en_route' });
});

describe('GET /reports', () => {
  it("reports today's figures, each equal to the list behind it", async () => {
    const report = reportSchema.parse(await getBody('/reports'));

    const progress = {
      total: 4,
      pending: 1,
      enRoute: 1,
      delivered: 1,
      proofInReview: 0,
      proofRejected: 0,
      rejected: 1,
      rescheduled: 0,
    };
    expect(report).toEqual({
      from: '2027-01-07',
      to: '2027-01-07',
      progress,
      zones: [{ id: team.zone.id, name: 'Lince', progress }],
      overdueCount: 1,
      outOfZoneCount: 1,
      openIncidentCount: 1,
      rejectedProofCount: 0,
      deliveryCount: 2,
      onTimeCount: 1,
      deliveriesByHour: [{ hour: 10, count: 2 }],
      deliveriesByDay: [{ date: '2027-01-07', count: 2 }],
      incidentsByReason: [{ reason: 'refused', count: 1 }],
    });
    expect(
      (
        await getBody(
          '/orders?from=2027-01-07&to=2027-01-07&status=pending,en_route,delivered,rejected',
        )
      ).items,
    ).toHaveLength(4);
    for (const path of [
      '/orders?overdue=true',
      '/reviews?outOfZone=true',
      '/reviews?kind=incident',
    ]) {
      expect((await getBody(path)).items).toHaveLength(1);
    }
  });

  it('counts a delivery at 19:30 in Lima on that local date', async () => {
    expect(await getBody('/reports?from=2027-01-06')).toMatchObject({
      deliveriesByDay: [
        { date: '2027-01-06', count: 1 },
        { date: '2027-01-07', count: 2 },
      ],
      deliveriesByHour: [
        { hour: 10, count: 2 },
        { hour: 19, count: 1 },
      ],
    });
  });

  it('filters by courier, and by the contractor at the time of each visit', async () => {
    await queryRows("update zones set contractor_id = 'contractor_2' where id = $1", [
      team.zone.id,
    ]);
    await deliverOrder({}, {});

    expect(await getBody('/reports?contractor=contractor_1')).toMatchObject({
      deliveryCount: 2,
      openIncidentCount: 1,
      overdueCount: 0,
      progress: { total: 2, delivered: 1, rejected: 1 },
    });
    expect(await getBody('/reports?contractor=contractor_2')).toMatchObject({
      deliveryCount: 1,
      openIncidentCount: 0,
      overdueCount: 1,
      progress: { total: 3, delivered: 1, pending: 1, enRoute: 1 },
    });
    expect((await getBody('/reports/heat-map?contractor=contractor_2')).deliveryCount).toBe(1);
    expect(await getBody(`/reports?courier=${team.otherCourier.id}`)).toMatchObject({
      deliveryCount: 0,
      progress: { total: 1, enRoute: 1 },
    });
  });

  it.each(['from=2026-01-01', 'from=2027-01-08'])('refuses the period %s', async (query) => {
    expect(await getBody(`/reports?${query}`)).toMatchObject({
      status: 400,
      errors: [{ field: 'from' }],
    });
  });

  it('shows nothing of the zone to a supervisor of another zone or of none', async () => {
    for (const { api } of [
      (await createTeamFixture(server)).supervisor,
      await createUserFixture(server, 'supervisor'),
    ]) {
      for (const query of ['', `zone=${team.zone.id}`]) {
        expect((await api.get(`/reports?${query}`)).body).toMatchObject({
          progress: { total: 0 },
          deliveryCount: 0,
          overdueCount: 0,
        });
        expect((await api.get(`/reports/heat-map?${query}`)).body.cells).toEqual([]);
      }
      expect((await api.get('/team')).body.items.map(({ id }) => id)).not.toContain(
        team.courier.id,
      );
    }
  });
});

describe('GET /reports/heat-map', () => {
  it('marks out-of-zone points within the visible region', async () => {
    expect(await getBody('/reports/heat-map')).toMatchObject({
      deliveryCount: 2,
      outOfZonePoints: [{ lat: -12.1 }],
    });
    expect(await getBody('/reports/heat-map?south=-12.09')).toMatchObject({
      deliveryCount: 1,
      totalDeliveryCount: 2,
      outOfZonePoints: [],
    });
  });

  it('counts three deliveries at one point 2.2 km outside the zone, and lists each', async () => {
    const orders = [];
    for (let index = 0; index < 3; index += 1)
      orders.push(await deliverOrder({}, { lat: -12.115 }));

    const { deliveryCount, extent, outOfZonePoints } = await getBody('/reports/heat-map');

    expect([deliveryCount, extent.south < -12.115]).toEqual([5, true]);
    const { bounds } = outOfZonePoints.find(({ count }) => count === 3);
    const path = `/reports/out-of-zone?${new URLSearchParams(bounds)}&limit=2`;
    const firstPage = await getBody(path);
    const lastPage = await getBody(`${path}&cursor=${firstPage.nextCursor}`);
    const listReceiptNumbers = (items) => items.map(({ receiptNumber }) => receiptNumber).sort();
    expect(listReceiptNumbers([...firstPage.items, ...lastPage.items])).toEqual(
      listReceiptNumbers(orders),
    );
  });

  it('counts the deliveries that a redrawn zone has left behind', async () => {
    const polygon = JSON.stringify(team.zone.polygon.map(([lat, lng]) => [lat - 1, lng]));
    await queryRows('update zones set polygon = $1 where id = $2', [polygon, team.zone.id]);

    const { deliveryCount, extent } = await getBody('/reports/heat-map');

    expect([deliveryCount, extent.north > -12.085]).toEqual([2, true]);
  });

  it('counts deliveries at the extremes of the coordinate range', async () => {
    await deliverOrder({}, { lat: 90, lng: 180 });
    await queryRows('update visits set lat = 5e-324 where zone_id = $1 and lat = -12.1', [
      team.zone.id,
    ]);

    expect(heatMapSchema.parse(await getBody('/reports/heat-map')).deliveryCount).toBe(3);
  });

  it('aggregates thousands of points into at most 500 cells', async () => {
    await queryRows(
      `insert into visits select copy.* from visits, generate_series(0, 4899) as n,
         jsonb_populate_record(visits, jsonb_build_object(
           'id', visits.id || n, 'lat', -12.09 + n % 70 / 7000.0, 'lng', -77.04 + n / 70 / 7000.0)) as copy
       where visits.zone_id = $1 and visits.out_of_zone`,
      [team.zone.id],
    );

    const heatMap = heatMapSchema.parse(
      await getBody('/reports/heat-map?south=-12.09&north=-12.08&west=-77.04&east=-77.03'),
    );

    expect(heatMap.deliveryCount).toBe(4901);
    expect(heatMap.cells.length).toBeGreaterThan(400);
    expect(heatMap.outOfZonePoints.length).toBeLessThanOrEqual(100);
    expect(heatMap.outOfZonePoints.reduce((total, { count }) => total + count, 0)).toBe(4900);
  });
});

describe('GET /team', () => {
  it("lists each courier's load and productivity", async () => {
    expect(teamPageSchema.parse(await getBody('/team')).items).toMatchObject([
      {
        name: 'Ana Quispe',
        progress: { total: 3, delivered: 1 },
        openCount: 2,
        overdueCount: 1,
        efficiencyPercent: 67,
        goalPercent: 10,
        lastActivityAt: SUITE_TIME,
      },
      {
        name: 'Luis Mendoza',
        progress: { total: 1, enRoute: 1 },
        openCount: 1,
        efficiencyPercent: null,
        lastActivityAt: null,
      },
    ]);
  });

  it("estimates the finish time from today's pace, once there are five visits", async () => {
    const readMember = async () => (await getBody('/team')).items[0];
    await deliverOrder({}, { capturedAt: '2027-01-07T14:10:00Z' });
    expect(await readMember()).toMatchObject({ remainingCount: 2, estimatedFinishAt: null });

    await deliverOrder({}, {});

    expect((await readMember()).estimatedFinishAt).toBe('2027-01-07T15:20:00.000Z');
  });

  it("shows the last contact and the unsent count of a courier's phones", async () => {
    await queryRows("insert into device_statuses values ($1, 'other-phone', '2027-01-06', 2)", [
      team.courier.id,
    ]);
    await team.courier.api.put('/me/device-status', { unsentCount: 7 });

    expect((await getBody('/team')).items).toMatchObject([
      { lastContactAt: SUITE_TIME, unsentCount: 9 },
      { lastContactAt: null, unsentCount: null },
    ]);
  });

  it.each(['active = false', "role = 'supervisor'"])(
    'keeps a courier with %s while they hold open orders',
    async (assignment) => {
      const idleCourier = await createUserFixture(server, 'courier', { zoneIds: [team.zone.id] });
      await queryRows(`update users set ${assignment} where id = any($1)`, [
        [team.otherCourier.id, idleCourier.id],
      ]);

      expect((await getBody('/team')).items).toMatchObject([
        { id: team.courier.id, active: true },
        { id: team.otherCourier.id, active: false, openCount: 1 },
      ]);
    },
  );
});
