import { METERS_PER_DEGREE_LATITUDE } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { CUSTOMER_POSITION } from '../testing/fixtures';
import { createDeliveryRequest, decideReview } from '../testing/requests';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';
import { evaluateChangedRoutes } from './evaluate-routes';

const { server, team, queryRows } = setUpServerSuite();

const getLatitude = (northM: number) => CUSTOMER_POSITION.lat + northM / METERS_PER_DEGREE_LATITUDE;

/** Uploads a delivery and runs the job. */
async function uploadDelivery(
  seconds: number,
  northM: number,
  addressNorthM = northM,
  values = {},
) {
  const order = await team.createOrder({ customer: { lat: getLatitude(addressNorthM) } });
  const capturedAt = new Date(Date.parse(SUITE_TIME) + seconds * 1000).toISOString();
  const request = createDeliveryRequest(order, { capturedAt, lat: getLatitude(northM), ...values });
  await team.courier.api.post('/deliveries', request);
  await evaluateChangedRoutes(server);
  return request.id;
}

const readVisit = async (id: string) =>
  (await team.supervisor.api.get(`/reviews/${id}`)).body.visit;
const listSignalAudits = (id: string) =>
  queryRows(
    "select from audit_entries where action = 'review.signals_changed' and entity_id = $1",
    [id],
  );

describe('evaluateChangedRoutes', () => {
  it('sends an unreachable delivery to Review once, also when its predecessor arrives later', async () => {
    const arrivalId = await uploadDelivery(10, 1000);
    const departureId = await uploadDelivery(0, 0);
    await uploadDelivery(60, 1010);

    expect(await readVisit(arrivalId)).toMatchObject({
      reviewState: 'pending',
      reviewReasons: ['speed_threshold_exceeded'],
      integritySignals: [{ speedKmh: 360, distanceM: 1000, elapsedSeconds: 10 }],
    });
    expect((await readVisit(departureId)).reviewState).toBe('none');
    expect(await listSignalAudits(arrivalId)).toHaveLength(1);
  });

  it('moves the signal to a delivery that is uploaded in between', async () => {
    await uploadDelivery(0, 0);
    const lastId = await uploadDelivery(10, 1000);
    const middleId = await uploadDelivery(5, 995);

    expect(await readVisit(lastId)).toMatchObject({ reviewState: 'none', reviewReasons: [] });
    expect((await readVisit(middleId)).reviewReasons).toEqual(['speed_threshold_exceeded']);
  });

  it('flags every scan of one spot, and leaves a decision on that reason alone', async () => {
    const ids = [];
    for (let index = 0; index < 8; index += 1)
      ids.push(await uploadDelivery(index, 0, index * 100));
    const { body: acceptedVisit } = await decideReview(team.supervisor, ids[0], 'accepted', 'Seen');

    await uploadDelivery(8, 0, 800);

    expect(acceptedVisit.reviewReasons).toEqual(['repeated_scan_location']);
    expect(await readVisit(ids[0])).toEqual(acceptedVisit);
    expect(await readVisit(ids[7])).toMatchObject({
      reviewReasons: ['customer_distance_exceeded', 'repeated_scan_location'],
      integritySignals: [{ scanCount: 9, addressSpreadM: 800 }],
    });
  });

  it.each([
    ['accepted', { reviewState: 'pending', reviewComment: null }],
    ['rejected', { reviewState: 'rejected', reviewComment: 'Seen' }],
  ])('adds a new reason to a delivery that was %s', async (decision, expectedReview) => {
    const arrivalId = await uploadDelivery(10, 1000, 1000, { locationMocked: true });
    await decideReview(team.supervisor, arrivalId, decision, 'Seen');

    await uploadDelivery(0, 0);

    expect(await readVisit(arrivalId)).toMatchObject({
      ...expectedReview,
      reviewReasons: ['mock_location', 'speed_threshold_exceeded'],
    });
  });
});
