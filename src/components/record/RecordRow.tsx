import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoTile } from '~/components/photo/PhotoTile';
import { ScientificNameText } from '~/components/species/ScientificNameText';
import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useRecordText } from '~/hooks/useRecordText';
import { useCommonName } from '~/hooks/useSpecies';
import type { OccurrenceRecord } from '~/lib/occurrence';

const THUMBNAIL_SIZE = 44;

interface RecordRowProps {
  record: OccurrenceRecord;
  /** 'species' leads with the photo and name, for a list of mixed species. */
  variant: 'date' | 'species';
  /** False for a row outside the viewport, which then requests no common name and no photo. */
  shouldLoad?: boolean;
}

export const RecordRow = memo(function RecordRow(props: RecordRowProps) {
  const { record, variant, shouldLoad = true } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showsSpecies = variant === 'species';
  const { scientificName, date, basis, distance } = useRecordText(record, 'short');
  const { commonName } = useCommonName(showsSpecies ? record.speciesKey : null, shouldLoad);
  const title = showsSpecies ? (commonName ?? scientificName ?? t('record.unidentified')) : date;
  const subtitle = showsSpecies ? `${date} · ${basis}` : basis;

  return (
    <Row
      testID="record-item"
      aria-label={joinLabel(title, subtitle, distance)}
      onPress={() => navigation.navigate('RecordDetail', { record })}
      className="min-h-[60px] py-2"
    >
      {showsSpecies && (
        <PhotoTile
          photo={shouldLoad ? (record.photos[0] ?? null) : undefined}
          kingdom={record.kingdom}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          className="rounded-lg"
        />
      )}
      <View className="flex-1">
        {title === scientificName ? (
          <ScientificNameText name={title} tone="foreground" numberOfLines={1} />
        ) : (
          <AppText variant="secondaryStrong">{title}</AppText>
        )}
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      </View>
      {!showsSpecies && record.photos.length > 0 && (
        <Icon name="camera-outline" size={16} tone="muted" />
      )}
      <AppText
        variant="secondary"
        tone="muted"
        isNumeric
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {distance}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Row>
  );
});

export function RecordRowSkeleton() {
  return (
    <Row className="h-[60px]">
      <View className="flex-1 gap-2">
        <Skeleton className="h-3 w-2/5 rounded-full" />
        <Skeleton className="h-2.5 w-1/3 rounded-full" />
      </View>
      <Skeleton className="h-3 w-12 rounded-full" />
    </Row>
  );
}
