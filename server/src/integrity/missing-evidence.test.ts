import { describe, expect, it } from 'vitest';
import { createSessionFixture, generateTestId } from '../testing/fixtures';
import { createEvidenceForm, createJpegFixture, decideReview } from '../testing/requests';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';
import { flagMissingEvidence } from './missing-evidence';

const { server, team, queryRows } = setUpServerSuite();
const { deliverOrder, reportIncident, readVisit } = bindVisitActions(team);

async function recordVisitWithPhotos(recordVisit, photoCount: number, values = {}) {
  const photoPaths = Array.from({ length: photoCount }, () => `${generateTestId('p')}.jpg`);
  return recordVisit(await team.createOrder(), { photoPaths, ...values });
}

async function uploadPhoto(path: string) {
  const form = createEvidenceForm(path, await createJpegFixture());
  expect((await team.courier.api.post('/photos', form)).status).toBe(201);
}

async function runJobAfter(hourCount: number) {
  server.setTime(new Date(Date.parse(SUITE_TIME) + hourCount * 3_600_000));
  for (const user of [team.courier, team.supervisor]) {
    Object.assign(user, await createSessionFixture(server, user.id));
  }
  await flagMissingEvidence(server);
}

describe('flagMissingEvidence', () => {
  it('flags an undecided visit after 72 hours, until its last file arrives', async () => {
    const delivery = await recordVisitWithPhotos(deliverOrder, 3);
    const incident = await recordVisitWithPhotos(reportIncident, 1);
    const complete = await recordVisitWithPhotos(deliverOrder, 1);
    const accepted = await recordVisitWithPhotos(deliverOrder, 1, { accuracyM: null });
    await uploadPhoto(complete.photoPaths[0]);
    await decideReview(team.supervisor, accepted.id, 'accepted');
    const flagged = { reviewState: 'pending', reviewReasons: ['evidence_missing'] };

    await runJobAfter(71.9);
    const later = await recordVisitWithPhotos(deliverOrder, 1);
    expect(await readVisit(delivery)).toEqual(delivery);

    await runJobAfter(72);
    expect(await readVisit(delivery)).toEqual({ ...delivery, ...flagged });
    expect(await readVisit(incident)).toMatchObject(flagged);
    expect(await readVisit(complete)).toEqual(complete);
    expect(await readVisit(later)).toEqual(later);
    expect((await readVisit(accepted)).reviewState).toBe('accepted');

    const [firstPath, ...otherPaths] = delivery.photoPaths;
    await uploadPhoto(firstPath);
    expect(await readVisit(delivery)).toMatchObject(flagged);
    await Promise.all([...otherPaths, ...incident.photoPaths].map(uploadPhoto));
    await runJobAfter(500);

    expect(await readVisit(delivery)).toEqual(delivery);
    expect(await readVisit(incident)).toEqual(incident);
    expect(await readVisit(later)).toMatchObject(flagged);
    const query = "select from audit_entries where action = 'review.evidence_changed'";
    expect(await queryRows(query)).toHaveLength(5);
  });
});
