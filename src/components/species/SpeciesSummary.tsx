import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameHeading } from './NameHeading';
import { RedListBadge } from './RedListBadge';

import { AppText } from '~/components/ui/AppText';
import { Skeleton } from '~/components/ui/Skeleton';
import { Tag } from '~/components/ui/Tag';
import type { Species } from '~/hooks/useSpecies';
import { getKingdomGroup } from '~/lib/species';

/** The names, group, family and Red List category of a species. */
export function SpeciesSummary({ species }: { species: Species }) {
  const { t } = useTranslation();
  const { taxon, profile, commonName, otherNames, isLoadingTaxon } = species;

  if (isLoadingTaxon) {
    return (
      <View className="gap-3.5 py-1">
        <Skeleton className="h-6 w-3/5 rounded-full" />
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-5 w-1/2 rounded-md" />
      </View>
    );
  }
  if (!taxon) {
    return (
      <AppText role="heading" variant="title">
        {commonName ?? t('species.nameUnavailable')}
      </AppText>
    );
  }

  const group = getKingdomGroup(taxon.kingdom);
  const groupLabel = group === 'all' ? taxon.kingdom : t(`group.${group}`);
  return (
    <View className="gap-2.5">
      <NameHeading
        commonName={commonName}
        scientificName={[taxon.canonicalName, taxon.authorship].filter(Boolean).join(' ')}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {groupLabel !== null && <Tag icon={group} label={groupLabel} />}
        {taxon.family !== null && <Tag label={taxon.family} />}
        {profile?.redListCategory && (
          <RedListBadge variant="name" category={profile.redListCategory} />
        )}
      </View>
      {otherNames.length > 0 && (
        <AppText variant="secondary" tone="muted">
          {t('species.otherNames', { names: otherNames.join(', ') })}
        </AppText>
      )}
    </View>
  );
}
