import { groupBy, memoize } from 'es-toolkit';

import type { FacetCount } from './ranking';

/** Inclusive list indexes. */
export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/** Consecutive ranking entries with one count. A group can have a single entry. */
interface TieGroup extends IndexRange {
  count: number;
  keys: string[];
}

export function findTieGroups(entries: FacetCount[]): TieGroup[] {
  const entriesByCount = groupBy(entries, ({ count }) => count);
  return entries.flatMap(({ count }, index) => {
    if (entries[index - 1]?.count === count) return [];
    const keys = (entriesByCount[count] ?? []).map(({ key }) => key);
    return { count, keys, firstIndex: index, lastIndex: index + keys.length - 1 };
  });
}

export function includesIndex(range: IndexRange, index: number): boolean {
  return range.firstIndex <= index && index <= range.lastIndex;
}

export function intersectsRange(first: IndexRange, second: IndexRange): boolean {
  return first.firstIndex <= second.lastIndex && second.firstIndex <= first.lastIndex;
}

export function containsRange(outer: IndexRange, inner: IndexRange): boolean {
  return includesIndex(outer, inner.firstIndex) && includesIndex(outer, inner.lastIndex);
}

const getNameCollator = memoize(() => new Intl.Collator('en'));

/** Orders scientific names A-Z. A null name, which is a failed look-up, sorts last. */
export function compareScientificNames(first: string | null, second: string | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return getNameCollator().compare(first, second);
}
