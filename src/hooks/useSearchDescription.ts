import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

import { formatMonthName } from '~/lib/dates';
import type { SearchQuery } from '~/lib/searchQuery';

/** Returns a function that lists a search's radius, group and filters, such as "25 km · Birds · May". */
export function useSearchDescription() {
  const { t } = useTranslation();
  const { locale, formatRadius } = useFormatters();

  return ({ radiusMeters, group, filters }: SearchQuery): string => {
    const { animalGroup, months, yearRange, redListCategories, basisOfRecord } = filters;
    const monthWidth = months.length > 1 ? 'short' : 'long';
    return [
      formatRadius(radiusMeters),
      animalGroup ? t(`animalGroup.${animalGroup}`) : t(`group.${group}`),
      months.map((month) => formatMonthName(month, locale, monthWidth)).join(', '),
      yearRange && uniq([yearRange.from, yearRange.to]).join('–'),
      redListCategories.length > 0 && t('filters.threatenedOnly'),
      basisOfRecord.length > 0 && t('filters.observationsOnly'),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
