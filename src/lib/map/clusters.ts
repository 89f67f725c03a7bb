import Supercluster from 'supercluster';

import { MAX_ZOOM } from './camera';
import { CLUSTER_COUNT_STEPS, MARKER_SIZE_POINTS, type MarkerIcon } from './markers';
import { TILE_SIZE_POINTS } from './mercator';

import type { Coordinates } from '~/lib/coordinates';
import type { OccurrenceRecord } from '~/lib/occurrence';
import { getKingdomGroup } from '~/lib/species';

/** The records behind one marker. A pin is a cluster of one. */
export interface RecordCluster {
  id: string;
  coordinates: Coordinates;
  records: OccurrenceRecord[];
  /** The zoom at which the cluster splits. Null for a pin and for records at one coordinate. */
  expansionZoom: number | null;
}

/** Groups the records whose touch targets would overlap at `zoom`. */
export function clusterRecords(records: OccurrenceRecord[], zoom: number): RecordCluster[] {
  const index = new Supercluster<{ record: OccurrenceRecord }>({
    radius: MARKER_SIZE_POINTS,
    extent: TILE_SIZE_POINTS,
    minZoom: Math.floor(zoom),
    maxZoom: MAX_ZOOM,
  }).load(
    records.map((record) => ({
      type: 'Feature',
      properties: { record },
      geometry: {
        type: 'Point',
        coordinates: [record.coordinates.longitude, record.coordinates.latitude],
      },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    if (!('cluster_id' in properties)) {
      const { record } = properties;
      const { coordinates } = record;
      return { id: `record-${record.key}`, coordinates, records: [record], expansionZoom: null };
    }
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const members = leaves.map((leaf) => leaf.properties.record);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      // Unlike cluster_id, this stays the same when a page adds records elsewhere.
      id: `cluster-${Math.min(...members.map(({ key }) => key))}-${members.length}`,
      coordinates: { latitude, longitude },
      records: members,
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
    };
  });
}

export function getClusterIcon({ records }: RecordCluster): MarkerIcon {
  const countStep = CLUSTER_COUNT_STEPS.filter((step) => step <= records.length).at(-1);
  return countStep ? `cluster-${countStep}` : `pin-${getKingdomGroup(records[0]?.kingdom)}`;
}
