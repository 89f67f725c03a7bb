import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Returns the native views that match `predicate` and that a screen reader can reach. */
export function findExposedViews(predicate: (props: Record<string, any>) => unknown) {
  return screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      Boolean(predicate(node.props)) &&
      !isHiddenFromAccessibility(node),
  );
}

/** Returns the value of a style property on the closest native view, from `element` up, that has it. */
export function getClosestStyle(element, property: string, styleProp = 'style') {
  for (let node = element; node; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const value = StyleSheet.flatten(node.props[styleProp])?.[property];
    if (value !== undefined) return value;
  }
  return undefined;
}
