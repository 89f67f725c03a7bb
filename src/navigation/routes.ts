import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LabelledPhoto, OccurrenceRecord } from '~/lib/occurrence';
import type { SearchQuery } from '~/lib/searchQuery';
import type { DataTab } from '~/stores/loadStateStore';

export type TabParamList = Record<DataTab | 'About', undefined>;

/** The search that a detail screen was opened from, and the row's record count if it had one. */
interface AreaParams {
  searchQuery: SearchQuery;
  count: number | null;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SpeciesDetail: AreaParams & { speciesKey: string };
  DatasetDetail: AreaParams & { datasetKey: string };
  RecordDetail: { record: OccurrenceRecord };
  PhotoViewer: {
    photos: LabelledPhoto[];
    initialIndex: number;
    kingdom: string | null | undefined;
  };
  FindSpecies: undefined;
  SearchCenterPicker: undefined;
  SaveArea: { searchQuery: SearchQuery };
  SavedAreas: undefined;
  RenameArea: { areaId: string };
  NameLanguage: undefined;
};

export type ScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
