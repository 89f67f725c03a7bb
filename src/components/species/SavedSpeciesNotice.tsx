import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { useSavedAreaStore } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import { formatDate } from '~/lib/dates';
import { preventLineBreaks } from '~/lib/preventLineBreaks';
import { findContainingArea } from '~/lib/searchFallback';
import type { SearchQuery } from '~/lib/searchQuery';

interface SavedSpeciesNoticeProps {
  speciesKey: string;
  searchQuery: SearchQuery;
}

/** Names the saved area that an offline species page comes from. Renders nothing without one. */
export function SavedSpeciesNotice({ speciesKey, searchQuery }: SavedSpeciesNoticeProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const describeSearch = useSearchDescription();
  const area = useSavedAreaStore(({ areas }) =>
    findContainingArea(
      areas.filter(({ profiles }) => speciesKey in profiles),
      searchQuery,
    ),
  );
  if (!area) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('state.savedResults', {
        time: preventLineBreaks(formatDate(area.savedAt, locale)),
      })}
      detail={t('state.fromSavedArea', {
        name: area.name,
        search: describeSearch(area.searchQuery),
      })}
    />
  );
}
