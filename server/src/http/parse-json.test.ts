import { expect, it } from 'vitest';
import { MAX_JSON_DEPTH, parseLargeJson } from './parse-json';

const nestJson = (json: string) =>
  '{"a":['.repeat(MAX_JSON_DEPTH / 2) + json + ']}'.repeat(MAX_JSON_DEPTH / 2);

it.each(['0', '"[{"', '"\\"["'])('parses %s at the maximum depth', (json) => {
  expect(parseLargeJson(nestJson(json))).toEqual(JSON.parse(nestJson(json)));
});

it.each(['[]', '{}', '"]}",[]', '"\\\\",[]'])('refuses %s at the maximum depth', (json) => {
  expect(() => parseLargeJson(nestJson(json))).toThrow(`maxDepth=${MAX_JSON_DEPTH}`);
});

it('does not count siblings as depth', () => {
  const value = Array(MAX_JSON_DEPTH + 1).fill({ a: [] });

  expect(parseLargeJson(JSON.stringify(value))).toEqual(value);
});
