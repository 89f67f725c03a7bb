import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import {
  containsCoordinates,
  containsRectangles,
  convertRegionToRectangles,
} from '~/lib/map/bounds';
import { wrapLongitude } from '~/lib/map/mercator';

const createDoubleArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const regionArbitrary = fc.record({
  latitude: createDoubleArbitrary(-90, 90),
  longitude: createDoubleArbitrary(-180, 360),
  latitudeDelta: createDoubleArbitrary(0.001, 90),
  longitudeDelta: createDoubleArbitrary(0.001, 300),
});

describe('convertRegionToRectangles', () => {
  test('returns two ranges from longitude 179.995 to -179.995', () => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 0.01, longitudeDelta: 0.01 };
    expect(convertRegionToRectangles(region)).toEqual([
      { south: -0.005, north: 0.005, west: 179.995, east: 180 },
      { south: -0.005, north: 0.005, west: -180, east: -179.995 },
    ]);
  });

  test('clamps the north edge at latitude 89.99', () => {
    const region = { latitude: 89.99, longitude: 0, latitudeDelta: 0.1, longitudeDelta: 0.1 };
    expect(convertRegionToRectangles(region)).toMatchObject([{ south: 89.94, north: 90 }]);
  });

  test('returns all longitudes for a region wider than the world', () => {
    const region = { latitude: 0, longitude: 20, latitudeDelta: 100, longitudeDelta: 400 };
    expect(convertRegionToRectangles(region)).toMatchObject([{ west: -180, east: 180 }]);
  });

  test('returns only ranges that GBIF accepts', () => {
    fc.assert(
      fc.property(regionArbitrary, (region) =>
        convertRegionToRectangles(region).every(
          ({ south, north, west, east }) =>
            -90 <= south &&
            south <= north &&
            north <= 90 &&
            -180 <= west &&
            west <= east &&
            east <= 180,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('covers every longitude of the region', () => {
    fc.assert(
      fc.property(regionArbitrary, createDoubleArbitrary(-0.499, 0.499), (region, fraction) =>
        containsCoordinates(convertRegionToRectangles(region), {
          latitude: region.latitude,
          longitude: wrapLongitude(region.longitude + fraction * region.longitudeDelta),
        }),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('containsRectangles', () => {
  test('is true for a narrower region with the same center', () => {
    fc.assert(
      fc.property(regionArbitrary, createDoubleArbitrary(0.1, 0.9), (region, scale) =>
        containsRectangles(
          convertRegionToRectangles(region),
          convertRegionToRectangles({ ...region, longitudeDelta: region.longitudeDelta * scale }),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([{ south: -0.1 }, { west: -0.1 }, { north: 1.1 }, { east: 1.1 }])(
    'is false when the edge %j lies outside',
    (edge) => {
      const bounds = { south: 0, west: 0, north: 1, east: 1 };
      expect(containsRectangles([bounds], [{ ...bounds, ...edge }])).toBe(false);
    },
  );
});
