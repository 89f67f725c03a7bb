import { meanBy } from 'es-toolkit';
import { useRef, type MouseEvent, type PointerEvent, type WheelEvent } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { ScreenPoint } from './screenProjection';

interface GestureCallbacks {
  onTransform(from: ScreenPoint, to: ScreenPoint, zoomDelta: number): void;
  onPress(point: ScreenPoint): void;
  onLongPress(point: ScreenPoint): void;
}

const LONG_PRESS_MS = 500;
/** A pointer that moves less than this is still a press. */
const DRAG_THRESHOLD_PIXELS = 5;
/** One notch of a mouse wheel is about 100 pixels, and so half a zoom level. */
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

function getEventPoint(event: MouseEvent): ScreenPoint {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function computeDistance(from: ScreenPoint, to: ScreenPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function measurePointers(pointers: Map<number, ScreenPoint>) {
  const points = [...pointers.values()];
  const [first, second] = points;
  return {
    centroid: { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) },
    spread: first && second ? Math.max(1, computeDistance(first, second)) : 1,
  };
}

/** Returns the DOM handlers for drag, pinch, wheel, press and long press. */
export function useMapGestures({ onTransform, onPress, onLongPress }: GestureCallbacks) {
  const pointers = useRef(new Map<number, ScreenPoint>());
  const isDragging = useRef(false);
  const scheduleLongPress = useDebouncedCallback(onLongPress, LONG_PRESS_MS);

  function releasePointer(event: PointerEvent) {
    pointers.current.delete(event.pointerId);
    scheduleLongPress.cancel();
  }

  return {
    onPointerDown(event: PointerEvent) {
      pointers.current.set(event.pointerId, getEventPoint(event));
      isDragging.current = false;
      scheduleLongPress(getEventPoint(event));
    },
    onPointerMove(event: PointerEvent) {
      const previousPoint = pointers.current.get(event.pointerId);
      const point = getEventPoint(event);
      if (!previousPoint) return;
      isDragging.current ||= computeDistance(previousPoint, point) >= DRAG_THRESHOLD_PIXELS;
      if (!isDragging.current) return;

      scheduleLongPress.cancel();
      // The capture also keeps a drag that starts on a marker from clicking it.
      event.currentTarget.setPointerCapture(event.pointerId);
      const before = measurePointers(pointers.current);
      const after = measurePointers(pointers.current.set(event.pointerId, point));
      onTransform(before.centroid, after.centroid, Math.log2(after.spread / before.spread));
    },
    onPointerUp(event: PointerEvent) {
      if (scheduleLongPress.isPending() && event.target === event.currentTarget) {
        onPress(getEventPoint(event));
      }
      releasePointer(event);
    },
    onPointerCancel: releasePointer,
    onPointerLeave: releasePointer,
    onWheel(event: WheelEvent) {
      const point = getEventPoint(event);
      onTransform(point, point, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    },
  };
}
