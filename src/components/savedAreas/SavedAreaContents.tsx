import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SectionCaption } from '~/components/ui/SectionCaption';

/** Says what a saved area holds and what it does not. */
export function SavedAreaContents() {
  const { t } = useTranslation();
  const lines = [
    { icon: 'checkmark-circle', tone: 'accent', text: t('savedAreas.includesSpecies') },
    { icon: 'checkmark-circle', tone: 'accent', text: t('savedAreas.includesRecords') },
    { icon: 'close-circle-outline', tone: 'muted', text: t('savedAreas.excludesMap') },
  ] as const;

  return (
    <View className="gap-2.5">
      <SectionCaption variant="inline" title={t('savedAreas.contents')} />
      {lines.map(({ icon, tone, text }) => (
        <View key={text} className="flex-row gap-2.5">
          <Icon name={icon} tone={tone} />
          <AppText variant="secondary" className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
