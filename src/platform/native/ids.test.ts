import { getRandomValues } from 'expo-crypto';
import { generateId } from './ids';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

it('maps all 256 byte values evenly onto 64 URL-safe characters', () => {
  const countById = new Map();
  for (let byte = 0; byte < 256; byte += 1) {
    getRandomValues.mockImplementation((bytes) => bytes.fill(byte));
    const id = generateId();
    expect(id).toMatch(/^[A-Za-z0-9_-]{21}$/);
    countById.set(id, (countById.get(id) ?? 0) + 1);
  }
  expect([...countById.values()]).toEqual(Array(64).fill(4));
});
