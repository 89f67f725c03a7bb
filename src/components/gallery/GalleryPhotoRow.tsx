import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoTile } from '~/components/photo/PhotoTile';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useContentWidth } from '~/hooks/useContentWidth';
import { useRecordText } from '~/hooks/useRecordText';
import { GALLERY_COLUMN_COUNT } from '~/lib/galleryRows';
import type { OccurrenceRecord } from '~/lib/occurrence';

const GAP = 2;
const ROW_STYLE = { flexDirection: 'row', gap: GAP, paddingBottom: GAP } as const;

function useCellSize() {
  const size = (useContentWidth() - GAP * (GALLERY_COLUMN_COUNT - 1)) / GALLERY_COLUMN_COUNT;
  return { width: size, height: size };
}

function GalleryCell({ record, shouldLoad }: { record: OccurrenceRecord; shouldLoad: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cellSize = useCellSize();
  const { scientificName, date } = useRecordText(record, 'short');
  const photo = shouldLoad ? (record.photos[0] ?? null) : undefined;
  return (
    <Pressable
      testID="gallery-item"
      role="button"
      aria-label={joinLabel(scientificName ?? t('record.unidentified'), date)}
      onPress={() => navigation.navigate('RecordDetail', { record })}
      className="active:opacity-70"
    >
      <PhotoTile photo={photo} kingdom={record.kingdom} {...cellSize} />
    </Pressable>
  );
}

interface GalleryPhotoRowProps {
  records: OccurrenceRecord[];
  /** False for a row below the viewport, which then requests no photo. */
  shouldLoad: boolean;
}

export function GalleryPhotoRow({ records, shouldLoad }: GalleryPhotoRowProps) {
  return (
    <View style={ROW_STYLE}>
      {records.map((record, columnIndex) => (
        // Keyed by column, so that the list recycles the cells with their row.
        <GalleryCell key={columnIndex} record={record} shouldLoad={shouldLoad} />
      ))}
    </View>
  );
}

export function GalleryPhotoRowSkeleton() {
  const cellSize = useCellSize();
  return (
    <View style={ROW_STYLE}>
      {range(GALLERY_COLUMN_COUNT).map((columnIndex) => (
        <Skeleton key={columnIndex} style={cellSize} />
      ))}
    </View>
  );
}
