import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import { buildRecord } from './buildRecord';

import { MAX_ZOOM, MIN_PIN_ZOOM } from '~/lib/map/camera';
import { clusterRecords, getClusterIcon } from '~/lib/map/clusters';

const CENTER = { latitude: 42.6629, longitude: 21.1655 };

function buildOffsetRecord(key: number, latitudeOffset: number, longitudeOffset = 0) {
  return buildRecord(key, {
    latitude: CENTER.latitude + latitudeOffset,
    longitude: CENTER.longitude + longitudeOffset,
  });
}

describe('clusterRecords', () => {
  test('assigns every record to exactly one cluster', () => {
    const offsetArbitrary = fc.integer({ min: -500, max: 500 }).map((step) => step / 100_000);
    const offsetsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
      maxLength: 60,
    });
    const zoomArbitrary = fc.double({ min: MIN_PIN_ZOOM, max: MAX_ZOOM, noNaN: true });
    fc.assert(
      fc.property(offsetsArbitrary, zoomArbitrary, (offsets, zoom) => {
        const records = offsets.map((offset, key) => buildOffsetRecord(key, ...offset));
        const clusteredKeys = clusterRecords(records, zoom)
          .flatMap((cluster) => cluster.records.map(({ key }) => key))
          .sort((first, second) => first - second);
        expect(clusteredKeys).toEqual(range(records.length));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('splits a cluster at its expansion zoom', () => {
    const records = [buildOffsetRecord(1, 0), buildOffsetRecord(2, 0.0002)];
    const [cluster] = clusterRecords(records, 15);
    expect(clusterRecords(records, cluster!.expansionZoom!)).toHaveLength(2);
  });

  test('gives records at one coordinate no expansion zoom', () => {
    const records = [buildOffsetRecord(1, 0), buildOffsetRecord(2, 0)];
    expect(clusterRecords(records, 15)).toMatchObject([{ expansionZoom: null }]);
  });

  test('keeps the ID of a cluster when a distant record is added', () => {
    const records = [buildOffsetRecord(1, 0), buildOffsetRecord(2, 0)];
    const ids = clusterRecords([buildOffsetRecord(3, 0.01), ...records], 15).map(({ id }) => id);
    expect(ids).toContain(clusterRecords(records, 15)[0]!.id);
  });

  test('keeps records on both sides of the antimeridian', () => {
    const records = [179.999, -179.999].map((longitude, key) =>
      buildRecord(key, { latitude: 0, longitude }),
    );
    expect(clusterRecords(records, 15)).toHaveLength(2);
  });
});

describe('getClusterIcon', () => {
  test.each([
    ['Animalia', 'pin-animals'],
    ['Plantae', 'pin-plants'],
    ['Fungi', 'pin-fungi'],
    [null, 'pin-all'],
  ])('returns the pin of kingdom %s', (kingdom, expectedIcon) => {
    const clusters = clusterRecords([buildRecord(1, CENTER, kingdom)], 15);
    expect(clusters.map(getClusterIcon)).toEqual([expectedIcon]);
  });

  test.each([
    [2, 'cluster-2'],
    [24, 'cluster-20'],
    [300, 'cluster-200'],
  ])('returns the count step for %d records', (recordCount, expectedIcon) => {
    const records = range(recordCount).map((key) => buildRecord(key, CENTER));
    expect(clusterRecords(records, 15).map(getClusterIcon)).toEqual([expectedIcon]);
  });
});
