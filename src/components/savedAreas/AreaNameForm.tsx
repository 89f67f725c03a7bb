import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { UnsavedNameGuard } from './UnsavedNameGuard';

import { Button } from '~/components/ui/Button';
import { TextField } from '~/components/ui/TextField';
import { normalizeText } from '~/lib/textSearch';

const MAX_NAME_LENGTH = 60;

interface AreaNameFormProps {
  initialName?: string;
  submitLabel: string;
  isDisabled?: boolean;
  onSubmit: (name: string) => void;
  /** Sits below the button, so that the keyboard covers neither the field nor the button. */
  children?: ReactNode;
}

export function AreaNameForm(props: AreaNameFormProps) {
  const { initialName = '', submitLabel, isDisabled = false, onSubmit, children } = props;
  const { t } = useTranslation();
  const [inputText, setInputText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = normalizeText(inputText);

  function submitName() {
    setHasSubmitted(true);
    if (name !== '' && !isDisabled) onSubmit(name);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
      <TextField
        autoFocus
        label={t('savedAreas.name')}
        placeholder={t('savedAreas.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        value={inputText}
        errorMessage={hasSubmitted && name === '' ? t('savedAreas.nameRequired') : null}
        onChangeText={setInputText}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isDisabled={isDisabled} onPress={submitName} />
      {children}
      <UnsavedNameGuard hasUnsavedName={name !== '' && name !== initialName} />
    </ScrollView>
  );
}
