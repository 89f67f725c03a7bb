import { intersection, isEqual, union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

/**
 * Orders keyed elements by first appearance, so that a new one is always appended. On Android,
 * react-native-maps 1.27 overwrites its record of the child at the index of an insertion, which
 * leaves that child on the map for good and later throws an IndexOutOfBoundsException.
 */
export function useInsertionOrder(elements: ReactElement[]): (ReactElement | undefined)[] {
  const [previousKeys, setPreviousKeys] = useState<ReactElement['key'][]>([]);
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));
  const currentKeys = [...elementsByKey.keys()];
  const orderedKeys = union(intersection(previousKeys, currentKeys), currentKeys);
  if (!isEqual(orderedKeys, previousKeys)) setPreviousKeys(orderedKeys);
  return orderedKeys.map((key) => elementsByKey.get(key));
}
