import { describe, expect, it } from 'vitest';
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
