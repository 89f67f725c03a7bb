import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { OptionRow } from '~/components/ui/OptionRow';
import { SearchField } from '~/components/ui/SearchField';
import { HomeBarSpacer, StackScreen } from '~/components/ui/StackScreen';
import { StateMessage } from '~/components/ui/StateMessage';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { NAME_LANGUAGES } from '~/lib/nameLanguages';
import { matchesSearchText } from '~/lib/textSearch';
import type { ScreenProps } from '~/navigation/routes';

export function NameLanguageScreen({ navigation }: ScreenProps<'NameLanguage'>) {
  const { t } = useTranslation();
  const nameLanguage = useSettingsStore((state) => state.nameLanguage);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [searchText, setSearchText] = useState('');
  const languages = NAME_LANGUAGES.filter(({ endonym, englishName }) =>
    matchesSearchText(`${endonym} ${englishName}`, searchText),
  );

  return (
    <StackScreen
      title={t('settings.nameLanguage')}
      extendsUnderHomeBar
      toolbar={
        <SearchField
          label={t('settings.findLanguage')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {languages.length === 0 ? (
        <StateMessage
          icon="language-outline"
          title={t('settings.noLanguage')}
          message={t('settings.noLanguageHint')}
          actions={[{ label: t('find.searchAgain'), onPress: () => setSearchText('') }]}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <AppText variant="secondary" tone="muted" className="p-4">
            {t('settings.nameLanguageHint')}
          </AppText>
          <View role="radiogroup" aria-label={t('settings.nameLanguage')}>
            {languages.map(({ code, endonym, englishName }) => (
              <OptionRow
                key={code}
                label={endonym}
                detail={englishName === endonym ? undefined : englishName}
                isSelected={code === nameLanguage}
                onPress={() => {
                  updateSettings({ nameLanguage: code });
                  navigation.goBack();
                }}
              />
            ))}
          </View>
          <HomeBarSpacer />
        </ScrollView>
      )}
    </StackScreen>
  );
}
