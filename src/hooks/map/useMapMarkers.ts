import { useTranslation } from 'react-i18next';

import { useHasManualCenter } from '~/hooks/useAppRuntime';
import { computeDistanceMeters, type Coordinates } from '~/lib/coordinates';
import { getClusterIcon, type RecordCluster } from '~/lib/map/clusters';
import type { MapMarker } from '~/lib/map/markers';
import { getRecordName } from '~/lib/recordText';
import type { SearchQuery } from '~/lib/searchQuery';

const OUTSIDE_CIRCLE_OPACITY = 0.5;
/** The center lies under the pins, so that it never intercepts a press on one. */
const Z_INDEXES = { center: 0, outsideCircle: 1, insideCircle: 2, proposedCenter: 3 };

/** Returns the markers of the search center, the clusters and the point of a long press. */
export function useMapMarkers(
  { searchCenter, radiusMeters }: SearchQuery,
  clusters: RecordCluster[],
  proposedCenter: Coordinates | null,
): MapMarker[] {
  const { t } = useTranslation();
  const hasManualCenter = useHasManualCenter();

  function buildClusterMarker(cluster: RecordCluster): MapMarker {
    const { id, coordinates, records } = cluster;
    const isInside = records.some(
      (record) => computeDistanceMeters(searchCenter, record.coordinates) <= radiusMeters,
    );
    const name = (records[0] && getRecordName(records[0])) ?? t('record.unidentified');
    return {
      id,
      coordinates,
      icon: getClusterIcon(cluster),
      opacity: isInside ? 1 : OUTSIDE_CIRCLE_OPACITY,
      zIndex: isInside ? Z_INDEXES.insideCircle : Z_INDEXES.outsideCircle,
      accessibilityLabel:
        records.length === 1 ? name : t('common.recordCount', { count: records.length }),
    };
  }

  const markers: MapMarker[] = [
    {
      id: 'search-center',
      coordinates: searchCenter,
      icon: hasManualCenter ? 'manual-center' : 'device-position',
      opacity: 1,
      zIndex: Z_INDEXES.center,
      accessibilityLabel: hasManualCenter ? t('header.chosenPlace') : t('map.yourPosition'),
    },
    ...clusters.map(buildClusterMarker),
  ];
  if (proposedCenter) {
    markers.push({
      id: 'proposed-center',
      coordinates: proposedCenter,
      icon: 'manual-center',
      opacity: 1,
      zIndex: Z_INDEXES.proposedCenter,
      accessibilityLabel: t('map.proposedPlace'),
    });
  }
  return markers;
}
