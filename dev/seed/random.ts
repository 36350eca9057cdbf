import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getCyclicItem } from './cyclic-item';

export interface Random {
  sampleNumber(minimum: number, maximum: number): number;
  /** Both ends are inclusive. */
  sampleInteger(minimum: number, maximum: number): number;
  sampleBoolean(probability: number): boolean;
  sampleItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const sampleNumber = (minimum: number, maximum: number): number =>
    minimum + uniformFloat64(generator) * (maximum - minimum);
  const sampleInteger = (minimum: number, maximum: number): number =>
    Math.floor(sampleNumber(minimum, maximum + 1));
  return {
    sampleNumber,
    sampleInteger,
    sampleBoolean: (probability) => sampleNumber(0, 1) < probability,
    sampleItem: (items) => getCyclicItem(items, sampleInteger(0, items.length - 1)),
  };
}
