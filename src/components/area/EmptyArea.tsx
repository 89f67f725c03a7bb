import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '~/components/ui/Button';
import { StateMessage } from '~/components/ui/StateMessage';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useSettings } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  getNextRadiusStep,
  type SearchQuery,
} from '~/lib/searchQuery';

interface EmptyAreaProps {
  searchQuery: SearchQuery;
  /** What the search did not find. 'species' means records that are not identified to species. */
  subject: 'records' | 'photos' | 'species';
}

/** The empty state of a search, with the ways to broaden it. */
export function EmptyArea({
  searchQuery: { radiusMeters, group, filters },
  subject,
}: EmptyAreaProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRadius } = useFormatters();
  const updateSettings = useSettings((state) => state.updateSettings);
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
      : { label: t('empty.choosePlace'), onPress: () => navigation.navigate('PlacePicker') },
  );

  const title = t(`empty.title.${subject}`, {
    group: t(`empty.group.${group}`),
    radius: formatRadius(radiusMeters),
  });
  const unfilteredMessage = nextRadiusMeters ? t('empty.widenHint') : t('empty.widestHint');
  useAnnouncement(title);

  return (
    <StateMessage
      icon={subject === 'photos' ? 'images-outline' : group}
      title={title}
      message={hasFilters ? t('empty.filterHint') : unfilteredMessage}
      actions={actions}
    />
  );
}
