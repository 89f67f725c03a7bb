import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesSearchResults } from '~/components/species/SpeciesSearchResults';
import { SearchField } from '~/components/ui/SearchField';
import { StackScreen } from '~/components/ui/StackScreen';
import { StateMessage } from '~/components/ui/StateMessage';
import { useSpeciesSearch } from '~/hooks/useSpeciesSearch';

export function FindSpeciesScreen() {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const search = useSpeciesSearch(inputText);

  return (
    <StackScreen
      title={t('find.title')}
      toolbar={
        <SearchField
          autoFocus
          label={t('find.field')}
          value={inputText}
          onChangeText={setInputText}
        />
      }
    >
      {search.hasSearchText ? (
        <SpeciesSearchResults search={search} onClearText={() => setInputText('')} />
      ) : (
        <StateMessage
          icon="birds"
          title={t('find.promptTitle')}
          message={t('find.promptMessage')}
        />
      )}
    </StackScreen>
  );
}
