import { heatMapSchema, reportSchema, teamPageSchema } from '@constancia/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeamFixture, createUserFixture } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  createStatusRequest,
} from '../testing/requests';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';

const { server, team, queryRows } = setUpServerSuite();
const getBody = async (path) => (await team.supervisor.api.get(path)).body;

beforeEach(async () => {
  const deliverOrder = async (orderValues, values) => {
    const order = await team.createOrder(orderValues);
    await team.courier.api.post('/deliveries', createDeliveryRequest(order, values));
    return { ...order, version: 2 };
  };
  await deliverOrder({}, {});
  await deliverOrder({ dueDate: '2027-01-05' }, { lat: -12.1 });
  // 19:30 on 6 January in Lima.
  await deliverOrder({ dueDate: '2027-01-06' }, { capturedAt: '2027-01-07T00:30:00Z' });
  const reopenedOrder = await deliverOrder({}, {});
  await team.supervisor.api.post(
    `/orders/${reopenedOrder.id}/status`,
    createStatusRequest(reopenedOrder, 'pending'),
  );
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
      deliveryCount: 2,
      onTimeCount: 1,
      deliveriesByHour: [{ hour: 10, count: 2 }],
      deliveriesByDay: [{ date: '2027-01-07', count: 2 }],
      incidentsByReason: [{ reason: 'refused', count: 1 }],
    });
    expect((await getBody('/orders?from=2027-01-07&to=2027-01-07')).items).toHaveLength(4);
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
      outOfZonePoints: [],
    });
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
    expect(heatMap.outOfZonePoints).toHaveLength(100);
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
});
