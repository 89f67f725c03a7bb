import { View } from 'react-native';

import { AreaBanner } from '~/components/area/AreaBanner';
import { AreaFailure } from '~/components/area/AreaFailure';
import { MapSkeleton } from '~/components/map/MapSkeleton';
import { OccurrenceMap } from '~/components/map/OccurrenceMap';
import { RecordsWithoutMap } from '~/components/map/RecordsWithoutMap';
import { useMapLayout } from '~/hooks/map/useMapLayout';
import { useServices } from '~/hooks/useAppRuntime';
import { useAreaRanking } from '~/hooks/useAreaRanking';
import { useSearchQuery } from '~/hooks/useCurrentSearch';

export function MapTabScreen() {
  const { MapView } = useServices();
  const result = useAreaRanking('Map');
  const searchQuery = useSearchQuery();
  const layout = useMapLayout();

  function renderContent() {
    if (!searchQuery) {
      return result.loadState === 'locating' ? <MapSkeleton /> : <AreaFailure result={result} />;
    }
    if (!MapView) return <RecordsWithoutMap searchQuery={searchQuery} />;
    return (
      <OccurrenceMap MapView={MapView} searchQuery={searchQuery} result={result} layout={layout} />
    );
  }

  return (
    <View className="flex-1 bg-background">
      <AreaBanner result={result} />
      <View testID="map-content" className="flex-1 overflow-hidden" onLayout={layout.onLayout}>
        {renderContent()}
      </View>
    </View>
  );
}
