import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';
import { MapSheetMessage } from './MapSheetMessage';
import { MoreSpeciesTile, TopSpeciesTile, TopSpeciesTileSkeleton } from './TopSpeciesTile';
import { computeTileGrid, TILE_GAP } from './tileGrid';

import { useAreaFailureMessage } from '~/components/area/AreaFailure';
import { useEmptyAreaMessage, type EmptyAreaProps } from '~/components/area/EmptyArea';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import type { AreaResult, AreaSnapshot } from '~/hooks/useAreaResult';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import { useRankedSpecies } from '~/hooks/useRankedSpecies';
import type { AreaRanking } from '~/lib/ranking';

function FailureMessage({ result }: { result: AreaResult<unknown> }) {
  return <MapSheetMessage {...useAreaFailureMessage(result)} />;
}

function EmptyMessage(props: EmptyAreaProps) {
  return <MapSheetMessage {...useEmptyAreaMessage(props)} />;
}

function TopSpeciesSkeleton() {
  const { columnCount, tileSize } = computeTileGrid(useMapSheet().layout);
  return (
    <>
      <MapSheetHeader title={null} />
      <View className="flex-row px-4" style={{ gap: TILE_GAP }}>
        {range(columnCount).map((index) => (
          <TopSpeciesTileSkeleton key={index} size={tileSize} />
        ))}
      </View>
    </>
  );
}

function TopSpecies({ snapshot }: { snapshot: AreaSnapshot<AreaRanking> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tileCount, columnCount, tileSize } = computeTileGrid(useMapSheet().layout);
  const { species, totalRecordCount } = snapshot.data;
  const rankedSpecies = useRankedSpecies(species, { firstIndex: 0, lastIndex: tileCount - 1 });
  const openSpecies = useOpenSpecies(snapshot.searchQuery);
  const title = t('map.recordsNearby', { count: totalRecordCount });
  const openSpeciesTab = () => navigation.navigate('Tabs', { screen: 'Species' });
  const hasFreeCell = tileCount % columnCount !== 0;
  useAnnouncement(title);

  return (
    <>
      <MapSheetHeader
        title={title}
        action={{ label: t('map.allSpecies'), onPress: openSpeciesTab }}
      />
      <BottomSheetScrollView>
        <View className="flex-row flex-wrap px-4" style={{ columnGap: TILE_GAP }}>
          {rankedSpecies.slice(0, tileCount).map((entry) => (
            <TopSpeciesTile
              key={entry.speciesKey}
              {...entry}
              size={tileSize}
              onPress={openSpecies}
            />
          ))}
          {hasFreeCell && species.length > tileCount && (
            <MoreSpeciesTile size={tileSize} onPress={openSpeciesTab} />
          )}
        </View>
      </BottomSheetScrollView>
    </>
  );
}

/** The sheet's content while zoomed out: the record count and the top species of the circle. */
export function AreaRankingSummary({ result }: { result: AreaResult<AreaRanking> }) {
  const { snapshot, loadState, isEmpty } = result;
  if (!snapshot) {
    const hasFailed = loadState === 'error' || loadState === 'offline';
    return hasFailed ? <FailureMessage result={result} /> : <TopSpeciesSkeleton />;
  }
  if (snapshot.data.species.length > 0) return <TopSpecies snapshot={snapshot} />;
  return (
    <EmptyMessage searchQuery={snapshot.searchQuery} subject={isEmpty ? 'records' : 'species'} />
  );
}
