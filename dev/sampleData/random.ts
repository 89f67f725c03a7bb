import { sumBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** The same seed gives the same sequence on every machine. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const drawFloat = (min = 0, max = 1) => min + uniformFloat64(generator) * (max - min);

  return {
    drawFloat,
    drawInteger: (min: number, max: number) => Math.floor(drawFloat(min, max + 1)),
    drawBoolean: (probability: number) => drawFloat() < probability,
    /** Box-Muller transform; the mean is 0. */
    drawNormal: (standardDeviation: number) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - drawFloat())) *
      Math.cos(drawFloat(0, 2 * Math.PI)),
    drawItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1): Item {
      let remainingWeight = drawFloat(0, sumBy(items, getWeight));
      for (const item of items) {
        remainingWeight -= getWeight(item);
        if (remainingWeight < 0) return item;
      }
      throw new Error(`items must have a positive total weight, received ${items.length} items`);
    },
  };
}
