import { MAX_EVIDENCE_BYTES } from '@constancia/domain';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { computeSha256 } from '../checksum';
import { createTeamFixture, generateTestId } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createJpegFixture,
  SIGNATURE_FIXTURE,
} from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team, queryRows } = setUpServerSuite({ LOG_LEVEL: 'silent' });
const uploadFile = (path, content, user = team.courier) =>
  user.api.post('/photos', createEvidenceForm(path, content));
const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
const photo = await sharp({
  create: { width: 640, height: 480, channels: 3, background: 'tan', noise },
})
  .jpeg()
  .toBuffer();

async function createDeliveryWithEvidence() {
  const [photoPath, signaturePath] = [`${generateTestId('p')}.jpg`, `${generateTestId('s')}.json`];
  await team.courier.api.post(
    '/deliveries',
    createDeliveryRequest(await team.createOrder(), { photoPaths: [photoPath], signaturePath }),
  );
  return { photoPath, signaturePath };
}

describe('evidence', () => {
  it('stores a photo once with its checksum, and never replaces it', async () => {
    const { photoPath } = await createDeliveryWithEvidence();

    const responses = await Promise.all([1, 2, 3].map(() => uploadFile(photoPath, photo)));

    for (const { body } of responses)
      expect(body).toEqual({
        path: photoPath,
        sha256: computeSha256(photo),
        byteCount: photo.length,
      });
    expect((await uploadFile(photoPath, await createJpegFixture())).body.code).toBe(
      'idempotency_mismatch',
    );
    expect((await team.supervisor.api.get(`/photos/${photoPath}`)).body.equals(photo)).toBe(true);
    expect(
      await queryRows('select from audit_entries where entity_id = $1', [photoPath]),
    ).toHaveLength(1);
  });

  it('returns a signature as stroke data', async () => {
    const { signaturePath } = await createDeliveryWithEvidence();

    await uploadFile(signaturePath, JSON.stringify(SIGNATURE_FIXTURE));

    expect((await team.courier.api.get(`/photos/${signaturePath}`)).body).toEqual(
      SIGNATURE_FIXTURE,
    );
  });

  it('refuses content that is not a complete JPEG or stroke data', async () => {
    const { photoPath, signaturePath } = await createDeliveryWithEvidence();

    for (const [path, content] of [
      [photoPath, photo.subarray(0, photo.length / 2)],
      [photoPath, photo.subarray(0, photo.length - 200)],
      [photoPath, await sharp(photo).png().toBuffer()],
      [photoPath, ''],
      [signaturePath, '<svg></svg>'],
      [signaturePath, JSON.stringify({ ...SIGNATURE_FIXTURE, markup: '<b>' })],
    ]) {
      expect((await uploadFile(path, content)).body.code).toBe('invalid_evidence');
    }
  });

  it('refuses more than 5 MB', async () => {
    const { photoPath } = await createDeliveryWithEvidence();

    expect(
      (await uploadFile(photoPath, Buffer.concat([photo], MAX_EVIDENCE_BYTES + 1))).status,
    ).toBe(413);
    expect((await uploadFile(photoPath, Buffer.concat([photo], MAX_EVIDENCE_BYTES))).status).toBe(
      201,
    );
  });

  it('hides a file from another zone, and from a courier who lists its path in their own delivery', async () => {
    const { photoPath } = await createDeliveryWithEvidence();
    const otherTeam = await createTeamFixture(server);
    expect((await uploadFile(photoPath, photo, otherTeam.courier)).status).toBe(404);
    await uploadFile(photoPath, photo);

    await otherTeam.courier.api.post(
      '/deliveries',
      createDeliveryRequest(await otherTeam.createOrder(), { photoPaths: [photoPath] }),
    );

    for (const user of [team.otherCourier, otherTeam.courier, otherTeam.supervisor]) {
      expect((await user.api.get(`/photos/${photoPath}`)).status).toBe(404);
    }
  });

  it("shows a delivery's evidence to the new supervisor of an order that changed zone", async () => {
    const { photoPath } = await createDeliveryWithEvidence();
    await uploadFile(photoPath, photo);
    const [{ id }] = await queryRows('select id from visits where zone_id = $1', [team.zone.id]);
    const { zone, supervisor } = await createTeamFixture(server);

    await queryRows('update orders set zone_id = $1 where zone_id = $2', [zone.id, team.zone.id]);

    for (const path of [
      `/photos/${photoPath}`,
      `/reviews/${id}`,
      `/deliveries/${id}/certificate`,
    ]) {
      expect((await supervisor.api.get(path)).status).toBe(200);
    }
  });

  it('acknowledges nothing while storage fails, and completes an interrupted upload', async () => {
    const { photoPath } = await createDeliveryWithEvidence();
    vi.spyOn(server.evidenceStorage, 'createObject').mockRejectedValueOnce(new Error('ENOSPC'));

    expect((await uploadFile(photoPath, photo)).status).toBe(500);
    await server.evidenceStorage.createObject(photoPath, photo);
    expect((await team.courier.api.get(`/photos/${photoPath}`)).status).toBe(404);

    expect((await uploadFile(photoPath, photo)).status).toBe(201);
    expect((await team.courier.api.get(`/photos/${photoPath}`)).status).toBe(200);
  });

  it('does not serve a file that changed in storage', async () => {
    const { photoPath } = await createDeliveryWithEvidence();
    await uploadFile(photoPath, photo);
    vi.spyOn(server.evidenceStorage, 'readObject').mockResolvedValueOnce(await createJpegFixture());

    expect((await team.supervisor.api.get(`/photos/${photoPath}`)).status).toBe(500);
  });
});
