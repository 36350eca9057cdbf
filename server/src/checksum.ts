import { hash } from 'node:crypto';

export function computeSha256(content: string | Uint8Array): string {
  return hash('sha256', content, 'hex');
}
