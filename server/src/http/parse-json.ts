import { ProblemError } from './problem';

export const MAX_JSON_DEPTH = 64;

function exceedsMaxDepth(text: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length && depth <= MAX_JSON_DEPTH; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') depth += 1;
    else if (character === ']' || character === '}') depth -= 1;
  }
  return depth > MAX_JSON_DEPTH;
}

export function decodeUtf8(content: ArrayBuffer | Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ProblemError('validation_failed', 'Expected text encoded as UTF-8');
  }
}

/** Use it for megabytes of a caller's JSON: `JSON.parse` takes 50 times the size of nested arrays. */
export function parseLargeJson(text: string): unknown {
  if (exceedsMaxDepth(text)) {
    throw new ProblemError('validation_failed', `The JSON exceeds maxDepth=${MAX_JSON_DEPTH}`);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ProblemError('validation_failed', 'Malformed JSON in request body');
  }
}
