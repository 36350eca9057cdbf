import { getRandomValues } from 'expo-crypto';

// The Nano ID format. 64 characters divide 256, so every character is equally likely.
const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';
const ID_LENGTH = 21;

export function generateId(): string {
  const randomBytes = getRandomValues(new Uint8Array(ID_LENGTH));
  return Array.from(randomBytes, (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join('');
}
