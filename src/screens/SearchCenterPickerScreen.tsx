import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { SearchCenterPickerMap } from '~/components/map/SearchCenterPickerMap';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { StackScreen } from '~/components/ui/StackScreen';
import { TextField } from '~/components/ui/TextField';
import { useSearchCenterPicker } from '~/hooks/map/useSearchCenterPicker';
import { useServices } from '~/hooks/useAppRuntime';

export function SearchCenterPickerScreen() {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const picker = useSearchCenterPicker();
  const errorMessage = picker.errorCode && t(`searchCenterPicker.errors.${picker.errorCode}`);

  return (
    <StackScreen title={t('header.choosePlace')}>
      {MapView && <SearchCenterPickerMap MapView={MapView} picker={picker} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="px-4 pb-2 pt-3"
      >
        <TextField
          label={t('searchCenterPicker.coordinates')}
          placeholder={t('searchCenterPicker.placeholder')}
          // Unlike a decimal pad, this has the comma, the minus sign and the letters N, S, E and W.
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          submitBehavior="submit"
          selectTextOnFocus
          value={picker.text}
          errorMessage={errorMessage}
          onChangeText={picker.changeText}
          onSubmitEditing={picker.submitCoordinates}
        />
        {!errorMessage && (
          <AppText variant="secondary" tone="muted" className="mt-1.5">
            {MapView ? t('searchCenterPicker.hint') : t('searchCenterPicker.hintWithoutMap')}
          </AppText>
        )}
        <Button
          icon="search-outline"
          label={t('searchCenterPicker.searchHere')}
          onPress={picker.submitCoordinates}
          className="mb-1 mt-3"
        />
        <Button
          variant="plain"
          icon="navigate-outline"
          label={t('permission.use')}
          onPress={picker.returnToDevicePosition}
        />
      </ScrollView>
    </StackScreen>
  );
}
