import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PlacePickerMap } from '~/components/map/PlacePickerMap';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { StackScreen } from '~/components/ui/StackScreen';
import { TextField } from '~/components/ui/TextField';
import { usePlacePicker } from '~/hooks/map/usePlacePicker';
import { useServices } from '~/hooks/useAppRuntime';

export function PlacePickerScreen() {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const picker = usePlacePicker();
  const errorMessage = picker.errorCode && t(`placePicker.errors.${picker.errorCode}`);

  return (
    <StackScreen title={t('header.choosePlace')}>
      {MapView && <PlacePickerMap MapView={MapView} picker={picker} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="px-4 pb-2 pt-3"
      >
        <TextField
          label={t('placePicker.coordinates')}
          placeholder={t('placePicker.placeholder')}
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
          onSubmitEditing={picker.submit}
        />
        {!errorMessage && (
          <AppText variant="secondary" tone="muted" className="mt-1.5">
            {MapView ? t('placePicker.hint') : t('placePicker.hintWithoutMap')}
          </AppText>
        )}
        <Button
          icon="search-outline"
          label={t('placePicker.searchHere')}
          onPress={picker.submit}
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
