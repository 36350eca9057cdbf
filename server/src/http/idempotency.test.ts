import { expect, it } from 'vitest';
import { computeRequestHash } from './idempotency';

it('computes the request hash that version 1.0.0 stored', () => {
  const request = {
    kind: 'delivery',
    id: 'd_1',
    version: 3,
    receiverName: 'Rosa Huamán',
    lat: -12.085,
    locationMocked: false,
    signaturePath: null,
    locationCapturedAt: undefined,
    photoPaths: ['b.jpg', 'a.jpg'],
  };

  expect(computeRequestHash(request)).toBe(
    '76e5acf8c8c581f869bdbe45bafd92b91735a671a31617f99a1ae69be9b7fe00',
  );
});
