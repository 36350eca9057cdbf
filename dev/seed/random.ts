import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getCyclicItem } from './cyclic-item';

export interface Random {
  drawNumber(minimum: number, maximum: number): number;
  /** Both ends are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawNumber = (minimum: number, maximum: number): number =>
    minimum + uniformFloat64(generator) * (maximum - minimum);
  const drawInteger = (minimum: number, maximum: number): number =>
    Math.floor(drawNumber(minimum, maximum + 1));
  return {
    drawNumber,
    drawInteger,
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    drawItem: (items) => getCyclicItem(items, drawInteger(0, items.length - 1)),
  };
}
