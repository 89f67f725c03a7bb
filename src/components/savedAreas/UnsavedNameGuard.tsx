import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Confirmation } from './Confirmation';

import { Sheet } from '~/components/ui/Sheet';

/** The back button and the back gesture. A successful save leaves by another action. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before going back would drop a typed name. */
export function UnsavedNameGuard({ hasUnsavedName }: { hasUnsavedName: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);
  const closeSheet = () => setBackAction(null);

  usePreventRemove(hasUnsavedName, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBackAction(action);
  });

  if (!backAction) return null;
  return (
    <Sheet title={t('savedAreas.discardTitle')} onClose={closeSheet}>
      <Confirmation
        message={t('savedAreas.discardMessage')}
        confirmLabel={t('savedAreas.discard')}
        onConfirm={() => navigation.dispatch(backAction)}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
