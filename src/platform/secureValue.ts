import { MAX_SECURE_VALUE_BYTES } from './storage';

export function assertSecureValueSize(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_SECURE_VALUE_BYTES) {
    throw new Error(
      `Secure value too large: key=${key}, byteCount=${byteCount}, maximum=${MAX_SECURE_VALUE_BYTES}`,
    );
  }
}
