import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import { computeDistanceMeters } from '~/lib/coordinates';
import {
  convertCameraToRegion,
  convertRegionToCamera,
  fitCircle,
  isSameRegion,
  MAX_ZOOM,
  MIN_ZOOM,
} from '~/lib/map/camera';
import { RADIUS_STEPS_METERS } from '~/lib/searchQuery';

const PHONE_SIZE = { width: 390, height: 440 };
const PRISTINA = { latitude: 42.6629, longitude: 21.1655 };

const centerArbitrary = fc.record({
  latitude: fc.double({ min: -75, max: 75, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
});
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 320, max: 1400 }),
  height: fc.integer({ min: 150, max: 1200 }),
});

describe('convertRegionToCamera', () => {
  test('inverts convertCameraToRegion', () => {
    const zoomArbitrary = fc.double({ min: 6, max: MAX_ZOOM, noNaN: true });
    fc.assert(
      fc.property(centerArbitrary, zoomArbitrary, sizeArbitrary, (center, zoom, size) => {
        const region = convertCameraToRegion({ center, zoom }, size);
        const camera = convertRegionToCamera(region, size.width);
        expect(camera.zoom).toBeCloseTo(zoom, 1);
        expect(computeDistanceMeters(camera.center, center)).toBeLessThan(0.01);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns zoom 15 for a region that is half a point too wide', () => {
    const size = { ...PHONE_SIZE, width: PHONE_SIZE.width + 0.5 };
    const region = convertCameraToRegion({ center: PRISTINA, zoom: 15 }, size);
    expect(convertRegionToCamera(region, PHONE_SIZE.width).zoom).toBe(15);
  });

  test('wraps a longitude beyond 180', () => {
    const region = { latitude: 0, longitude: 181, latitudeDelta: 4, longitudeDelta: 4 };
    expect(convertRegionToCamera(region, 390).center.longitude).toBeCloseTo(-179);
  });
});

describe('fitCircle', () => {
  test('leaves a margin of 5 to 25% of the radius to the nearest edge', () => {
    const radiusArbitrary = fc.constantFrom(...RADIUS_STEPS_METERS);
    fc.assert(
      fc.property(centerArbitrary, radiusArbitrary, sizeArbitrary, (center, radiusMeters, size) => {
        const region = convertCameraToRegion(fitCircle(center, radiusMeters, size), size);
        const edgeDistances = [
          { ...center, latitude: region.latitude + region.latitudeDelta / 2 },
          { ...center, latitude: region.latitude - region.latitudeDelta / 2 },
          { ...center, longitude: region.longitude + region.longitudeDelta / 2 },
        ].map((edge) => computeDistanceMeters(center, edge));
        expect(Math.min(...edgeDistances) / radiusMeters).toBeGreaterThan(1.05);
        expect(Math.min(...edgeDistances) / radiusMeters).toBeLessThan(1.25);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([90, -90])('returns a valid zoom at latitude %d', (latitude) => {
    const { zoom } = fitCircle({ latitude, longitude: 0 }, 100_000, PHONE_SIZE);
    expect(zoom).toBeGreaterThanOrEqual(MIN_ZOOM);
  });
});

describe('isSameRegion', () => {
  const region = { ...PRISTINA, latitudeDelta: 0.01, longitudeDelta: 0.01 };

  test('ignores an offset of 0.5% of the span', () => {
    expect(isSameRegion(region, { ...region, latitude: region.latitude + 0.00005 })).toBe(true);
  });

  test.each(Object.keys(region) as (keyof typeof region)[])('detects a changed %s', (field) => {
    expect(isSameRegion(region, { ...region, [field]: region[field] + 0.0005 })).toBe(false);
  });
});
