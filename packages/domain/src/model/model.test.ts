import { describe, expect, it } from 'vitest';
import { timestampSchema } from './primitives';
import { hasSignatureInk } from './signature';
import { receiverNameSchema } from './visit';

describe('receiver name', () => {
  it.each(['Li', 'Ñusta Huamán 😀', 'x'.repeat(80)])('accepts %s', (name) => {
    expect(receiverNameSchema.parse(` ${name} `)).toBe(name);
  });

  it.each([' R ', 'x'.repeat(81), 'Ro\0sa', 'Rosa \ud83d'])('refuses %j', (name) => {
    expect(receiverNameSchema.safeParse(name).success).toBe(false);
  });
});

describe('timestampSchema', () => {
  it.each(['1900-01-01T00:00:00Z', '1969-12-31T19:00:00-05:00'])('accepts %s', (timestamp) => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(true);
  });

  it.each(['1900-01-01T00:00:00+05:00', '2999-12-31T23:00:00-05:00'])(
    'refuses %s, whose UTC form would fail in every response that holds it',
    (timestamp) => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false);
    },
  );
});

describe('hasSignatureInk', () => {
  it('does not count dots as a signature', () => {
    expect(
      hasSignatureInk([
        [
          [10, 10],
          [11, 11],
        ],
        [[90, 90]],
      ]),
    ).toBe(false);
    expect(
      hasSignatureInk([
        [
          [10, 10],
          [40, 20],
        ],
      ]),
    ).toBe(true);
  });
});
