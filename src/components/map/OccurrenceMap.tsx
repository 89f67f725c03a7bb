import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaRankingSummary } from './AreaRankingSummary';
import { FocusedMapView } from './FocusedMapView';
import { FocusedSpeciesChip } from './FocusedSpeciesChip';
import { FocusedSpeciesSummary } from './FocusedSpeciesSummary';
import { HeatmapLegend } from './HeatmapLegend';
import { MapControls } from './MapControls';
import { MapOverlay } from './MapOverlay';
import { MapPill } from './MapPill';
import { MapSheet } from './MapSheet';
import { RecordsInView } from './RecordsInView';
import { SearchHerePrompt } from './SearchHerePrompt';
import { computeTileGrid } from './tileGrid';

import { playSelectionHaptic } from '~/components/ui/haptics';
import { useHeatmap } from '~/hooks/map/useHeatmap';
import { useMapCamera } from '~/hooks/map/useMapCamera';
import type { MapLayout } from '~/hooks/map/useMapLayout';
import { useMapMarkers } from '~/hooks/map/useMapMarkers';
import { useMapRecordSelection } from '~/hooks/map/useMapRecordSelection';
import { usePins } from '~/hooks/map/usePins';
import { useSheetSelection } from '~/hooks/map/useSheetSelection';
import type { AreaResult } from '~/hooks/useAreaResult';
import type { Coordinates } from '~/lib/coordinates';
import { MIN_PIN_ZOOM, zoomCamera } from '~/lib/map/camera';
import { clusterRecords } from '~/lib/map/clusters';
import type { AreaRanking } from '~/lib/ranking';
import type { SearchQuery } from '~/lib/searchQuery';
import type { MapType, MapViewProps } from '~/services/mapView';
import { useTheme } from '~/theme/theme';

const CIRCLE_FILL_COLOR = 'rgba(60, 207, 209, 0.08)';

interface OccurrenceMapProps {
  MapView: ComponentType<MapViewProps>;
  searchQuery: SearchQuery;
  result: AreaResult<AreaRanking>;
  layout: MapLayout;
}

/** The map of the current search with its heatmap, pins, controls and sheet. */
export function OccurrenceMap({ MapView, searchQuery, result, layout }: OccurrenceMapProps) {
  const { searchCenter, radiusMeters } = searchQuery;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const [mapType, setMapType] = useState<MapType>('standard');
  const [proposedCenter, setProposedCenter] = useState<Coordinates | null>(null);

  const selection = useMapRecordSelection(searchQuery);
  const camera = useMapCamera(searchQuery, selection.speciesKey, layout);
  const { center, zoom } = camera.currentCamera;
  const showsPins = zoom >= MIN_PIN_ZOOM;
  const heatmap = useHeatmap(selection, zoom);
  const pins = usePins(selection, showsPins ? camera.region : null);
  const clusters = useMemo(() => clusterRecords(pins.records, zoom), [pins.records, zoom]);
  const markers = useMapMarkers(searchQuery, clusters, proposedCenter);
  const sheet = useSheetSelection(clusters);

  function handleMarkerPress(markerId: string) {
    const cluster = clusters.find(({ id }) => id === markerId);
    const record = cluster?.records[0];
    if (!cluster || !record) return;
    if (cluster.records.length === 1) navigation.navigate('RecordDetail', { record });
    else if (cluster.expansionZoom === null) sheet.selectClusterOf(record);
    else camera.moveCamera({ center: cluster.coordinates, zoom: cluster.expansionZoom });
  }

  const notices = proposedCenter ? (
    <SearchHerePrompt coordinates={proposedCenter} onClose={() => setProposedCenter(null)} />
  ) : (
    <>
      {selection.speciesKey !== null && <FocusedSpeciesChip speciesKey={selection.speciesKey} />}
      {!showsPins && (
        <MapPill
          icon="search-outline"
          label={t('map.zoomInHint')}
          onPress={() => camera.moveCamera({ center, zoom: MIN_PIN_ZOOM })}
        />
      )}
    </>
  );

  const summary =
    selection.speciesKey === null ? (
      <AreaRankingSummary result={result} />
    ) : (
      <FocusedSpeciesSummary
        speciesKey={selection.speciesKey}
        searchQuery={{ ...searchQuery, group: selection.group, filters: selection.filters }}
      />
    );

  return (
    <>
      <FocusedMapView
        MapView={MapView}
        accessibilityLabel={t('map.label')}
        camera={camera.targetCamera}
        bottomPadding={layout.collapsedSheetHeight}
        mapType={mapType}
        isDark={isDark}
        circle={{
          center: searchCenter,
          radiusMeters,
          strokeColor: mapType === 'satellite' ? 'white' : colors.accent,
          fillColor: CIRCLE_FILL_COLOR,
        }}
        tileOverlay={heatmap}
        markers={markers}
        onRegionChange={camera.handleRegionChange}
        onMarkerPress={handleMarkerPress}
        onPress={() => {
          setProposedCenter(null);
          sheet.setExpanded(false);
        }}
        onLongPress={(coordinates) => {
          playSelectionHaptic();
          setProposedCenter(coordinates);
        }}
      />
      <MapOverlay
        height={layout.mapSize.height}
        notices={notices}
        legend={heatmap && <HeatmapLegend selection={selection} />}
        controls={
          <MapControls
            mapType={mapType}
            onMapTypeChange={setMapType}
            onZoom={(zoomDelta) => camera.moveCamera(zoomCamera(camera.currentCamera, zoomDelta))}
            onRecenter={camera.recenter}
          />
        }
      />
      <MapSheet
        layout={layout}
        expandedHeight={showsPins ? layout.maxSheetHeight : computeTileGrid(layout).sheetHeight}
        isExpanded={sheet.isExpanded}
        onExpandedChange={sheet.setExpanded}
      >
        {showsPins ? (
          <RecordsInView
            pins={pins}
            searchCenter={searchCenter}
            selectedRecords={sheet.selectedRecords}
            onClearSelection={sheet.clearSelection}
            onZoomOut={() => camera.moveCamera({ center, zoom: MIN_PIN_ZOOM - 2 })}
          />
        ) : (
          summary
        )}
      </MapSheet>
    </>
  );
}
