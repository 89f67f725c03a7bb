import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/ui/Button';
import { StateMessage, type StateMessageProps } from '~/components/ui/StateMessage';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  getNextRadiusStep,
  type SearchQuery,
} from '~/lib/searchQuery';

export interface EmptyAreaProps {
  searchQuery: SearchQuery;
  /** What the search did not find. 'species' means records that are not identified to species. */
  subject: 'records' | 'photos' | 'species';
}

/** Announces and returns the empty state of a search, with the ways to broaden it. */
export function useEmptyAreaMessage({
  searchQuery: { radiusMeters, group, filters },
  subject,
}: EmptyAreaProps): StateMessageProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRadius } = useFormatters();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const nextRadiusMeters = getNextRadiusStep(radiusMeters);
  const hasFilters = countActiveFilters(filters) > 0;

  const actions: ButtonProps[] = [];
  if (hasFilters) {
    actions.push({
      label: t('empty.resetFilters'),
      onPress: () => updateSettings({ filters: EMPTY_FILTERS }),
    });
  }
  actions.push(
    nextRadiusMeters
      ? {
          label: t('empty.widen', { radius: formatRadius(nextRadiusMeters) }),
          onPress: () => updateSettings({ radiusMeters: nextRadiusMeters }),
        }
      : { label: t('empty.choosePlace'), onPress: () => navigation.navigate('SearchCenterPicker') },
  );

  const title = t(`empty.title.${subject}`, {
    group: t(`empty.group.${group}`),
    radius: formatRadius(radiusMeters),
  });
  const unfilteredMessage = nextRadiusMeters ? t('empty.widenHint') : t('empty.widestHint');
  useAnnouncement(title);

  return {
    icon: subject === 'photos' ? 'images-outline' : group,
    title,
    message: hasFilters ? t('empty.filterHint') : unfilteredMessage,
    actions,
  };
}

export function EmptyArea(props: EmptyAreaProps) {
  return <StateMessage {...useEmptyAreaMessage(props)} />;
}
