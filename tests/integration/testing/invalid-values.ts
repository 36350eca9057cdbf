import fc from 'fast-check';
import type { RouteRequest } from './route-scenario';

type FieldPath = (string | number)[];

/** A field of a `RouteRequest`, with the JSON Schema that the OpenAPI document gives it. */
export interface RequestField {
  fieldPath: FieldPath;
  name: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- JSON Schema is open-ended
  schema: any;
}

function listBodyFields(schema, fieldPath: FieldPath): RequestField[] {
  const itemSchemas = schema.prefixItems ?? (schema.items ? [schema.items] : []);
  return [...Object.entries(schema.properties ?? {}), ...itemSchemas.entries()].flatMap(
    ([key, childSchema]) => {
      const childPath = [...fieldPath, key];
      const name = childPath.findLast((part) => typeof part === 'string');
      return [
        { fieldPath: childPath, name, schema: childSchema },
        ...listBodyFields(childSchema, childPath),
      ];
    },
  );
}

/** Lists an OpenAPI operation's parameters and every field of its JSON body, at any depth. */
export function listRequestFields(operation): RequestField[] {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  return [
    ...(operation.parameters ?? []).map(({ name, schema, in: location }) => ({
      fieldPath: [location, name],
      name,
      schema: schema.items ?? schema,
    })),
    ...(bodySchema ? listBodyFields(bodySchema, ['body']) : []),
  ];
}

export function replaceField(parent, [key, ...childPath]: FieldPath, value: unknown): RouteRequest {
  const copy = Object.assign(typeof key === 'number' ? [] : {}, parent);
  copy[key] = childPath.length > 0 ? replaceField(copy[key], childPath, value) : value;
  return copy;
}

const IMPOSSIBLE_DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '275760-09-14', 'tomorrow'];
const VALUES_BY_TYPE = {
  string: 'text',
  number: 7.5,
  boolean: true,
  array: [[]],
  object: { a: 1 },
};

/** Values that the field's own schema rules out. */
export function listInvalidValues({ fieldPath, schema }: RequestField): unknown[] {
  const types = [schema.type].flat();
  const values: unknown[] = ['a\0b', 'x'.repeat(3000)];
  if (fieldPath[0] === 'body') {
    const wrongTypes = Object.keys(VALUES_BY_TYPE).filter((type) => !types.includes(type));
    values.push('a\ud800b', ...wrongTypes.map((type) => VALUES_BY_TYPE[type]));
  }
  if (schema.format === 'date') values.push(...IMPOSSIBLE_DATES);
  if (schema.format === 'date-time') {
    values.push('2027-01-07T25:00:00Z', ...IMPOSSIBLE_DATES.map((date) => `${date}T10:00:00Z`));
  }
  if (schema.minimum !== undefined) values.push(schema.minimum - 1);
  if (schema.maximum !== undefined) values.push(schema.maximum + 1);
  if (schema.maxItems !== undefined) values.push(Array(schema.maxItems + 1).fill(0));
  return values;
}

/** Values at the limits of JavaScript and PostgreSQL. A field may accept them. */
const BOUNDARY_VALUES = [
  ...[null, '', ' ', '%', '\\', "'", '{"}', '__proto__', 'constructor', '😀'.repeat(40)],
  ...[0, -1, 5e-324, 1e-50, 90, 180, 2 ** 31 - 1, 2 ** 53, 1e308],
  ...['1900-01-01', '2999-12-31', '2027-01-07T10:00:00+16:00'],
  ...['1900-01-01T00:00:00+15:59', '2999-12-31T23:59:59.999999-15:59'],
];

/** Null, the boundary values of the field's own type, and random JSON. */
export function listBoundaryValues({ schema }: RequestField, seed: number): unknown[] {
  const types = schema.enum ? '' : String(schema.type).replace('integer', 'number');
  return [
    ...BOUNDARY_VALUES.filter((value) => value === null || types.includes(typeof value)),
    ...fc.sample(fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }), { seed, numRuns: 3 }),
  ];
}

/** Copies of a real cursor, each with one part of its content replaced. */
export function listAlteredCursors(cursor: string): string[] {
  const listAlterations = (content): unknown[] => [
    ...BOUNDARY_VALUES,
    ...['a\0b', '9'.repeat(19), '9'.repeat(20), '9'.repeat(30), '2027-02-30', '0000-01-01'],
    ...['0000-01-01T00:00:00.000Z', [], {}],
    ...Object.keys(typeof content === 'object' ? (content ?? {}) : {}).flatMap((key) =>
      listAlterations(content[key]).map((value) =>
        Object.assign(structuredClone(content), { [key]: value }),
      ),
    ),
  ];
  return listAlterations(JSON.parse(Buffer.from(cursor, 'base64url').toString())).map((content) =>
    Buffer.from(JSON.stringify(content)).toString('base64url'),
  );
}
