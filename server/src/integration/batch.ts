import { MAX_POLYGON_POINTS } from '@constancia/domain';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { zones } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';

const MAX_ISSUE_COUNT_PER_ITEM = 12;
const MAX_FIELD_NAME_LENGTH = 64;
const ARRAY_CHUNK_LENGTH = 32;

export interface ItemError {
  index: number;
  field: string;
  cause: string;
}

export interface ParsedBatch<Item> {
  /** The well-formed items, each with its index in the request. */
  entries: { index: number; item: Item }[];
  /** Checks against the database append to this, so that one response names every error. */
  errors: ItemError[];
}

export interface BatchContext {
  dependencies: AppDependencies;
  transaction: QueryExecutor;
  caller: Caller;
  now: Date;
}

export type Batch<Item> = ParsedBatch<Item> & BatchContext;

/** Records an error on `field` for each item for which `findCause` returns one. */
export function checkItems<Item>(
  { entries, errors }: ParsedBatch<Item>,
  field: keyof Item & string,
  findCause: (item: Item, index: number) => string | null,
): void {
  for (const { index, item } of entries) {
    const cause = findCause(item, index);
    if (cause) errors.push({ index, field, cause });
  }
}

export function checkUniqueField<Item>(batch: ParsedBatch<Item>, field: keyof Item & string): void {
  const firstIndexByValue = new Map<unknown, number>();
  checkItems(batch, field, (item, index) => {
    const firstIndex = firstIndexByValue.get(item[field]);
    if (firstIndex !== undefined) return `Duplicate ${field}=${item[field]} of index=${firstIndex}`;
    firstIndexByValue.set(item[field], index);
    return null;
  });
}

export async function checkZoneReferences<Field extends string>(
  batch: Batch<Partial<Record<Field, string | string[]>>>,
  field: Field,
): Promise<void> {
  const listIds = (value: string | string[] = []): string[] => [value].flat();
  const referencedIds = batch.entries.flatMap(({ item }) => listIds(item[field]));
  const rows = await batch.transaction
    .select({ id: zones.id })
    .from(zones)
    .where(buildAnyCondition(zones.id, referencedIds));
  const knownIds = new Set(rows.map(({ id }) => id));
  checkItems(batch, field, (item) => {
    const unknownIds = listIds(item[field]).filter((id) => !knownIds.has(id));
    return unknownIds.length > 0 ? `Unknown zone with id=${unknownIds.join(', ')}` : null;
  });
}

function isJsonObject(input: unknown): input is object {
  return typeof input === 'object' && input !== null && !Array.isArray(input);
}

/** zod builds an issue for every invalid element, which takes seconds for a batch of long arrays. */
function findLongArrayError(
  itemSchema: z.ZodType,
  input: unknown,
): Omit<ItemError, 'index'> | undefined {
  if (!isJsonObject(input)) return undefined;
  const longArrays = Object.entries(input).filter(
    ([, value]) => Array.isArray(value) && value.length > ARRAY_CHUNK_LENGTH,
  );
  for (const [field, elements] of longArrays) {
    const fieldSchema = itemSchema instanceof z.ZodObject && itemSchema.shape[field];
    if (!(fieldSchema instanceof z.ZodType)) continue;
    if (elements.length > MAX_POLYGON_POINTS) {
      return { field, cause: `Expected at most ${MAX_POLYGON_POINTS} elements` };
    }
    for (let offset = 0; offset < elements.length; offset += ARRAY_CHUNK_LENGTH) {
      const { error } = fieldSchema.safeParse(elements.slice(offset, offset + ARRAY_CHUNK_LENGTH));
      const issue = error?.issues.find(({ path }) => path.length > 0);
      if (!issue) continue;
      const path = [field, ...issue.path.with(0, offset + Number(issue.path[0]))];
      return { field: path.join('.'), cause: issue.message };
    }
  }
  return undefined;
}

export function listUnknownFields(
  input: unknown,
  knownFields: Set<string>,
): Omit<ItemError, 'index'>[] {
  return (isJsonObject(input) ? Object.keys(input) : [])
    .filter((field) => !knownFields.has(field))
    .slice(0, MAX_ISSUE_COUNT_PER_ITEM)
    .map((field) => ({ field: field.slice(0, MAX_FIELD_NAME_LENGTH), cause: 'Unknown field' }));
}

/** A field that is in `knownFields` and not in `itemSchema` is ignored. */
export function parseBatch<Item extends { id: string }>(
  itemSchema: z.ZodType<Item>,
  knownFields: Set<string>,
  inputs: unknown[],
): ParsedBatch<Item> {
  const batch: ParsedBatch<Item> = { entries: [], errors: [] };
  for (const [index, input] of inputs.entries()) {
    for (const error of listUnknownFields(input, knownFields))
      batch.errors.push({ index, ...error });
    const arrayError = findLongArrayError(itemSchema, input);
    if (arrayError) {
      batch.errors.push({ index, ...arrayError });
      continue;
    }
    const { data: item, error } = itemSchema.safeParse(input);
    if (item) batch.entries.push({ index, item });
    for (const { path, message } of error?.issues.slice(0, MAX_ISSUE_COUNT_PER_ITEM) ?? []) {
      batch.errors.push({ index, field: path.join('.') || 'item', cause: message });
    }
  }
  checkUniqueField(batch, 'id');
  return batch;
}

/** One error refuses the whole batch. */
export function assertValidBatch({ errors }: ParsedBatch<unknown>): void {
  if (errors.length === 0) return;
  const invalidItemCount = new Set(errors.map(({ index }) => index)).size;
  throw new ProblemError('invalid_batch', `Stored nothing: invalidItemCount=${invalidItemCount}`, {
    errors: errors.toSorted((left, right) => left.index - right.index),
  });
}

export function getValidItems<Item>(batch: ParsedBatch<Item>): Item[] {
  assertValidBatch(batch);
  return batch.entries.map(({ item }) => item);
}
