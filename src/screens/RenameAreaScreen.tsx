import { useTranslation } from 'react-i18next';

import { AreaNameForm } from '~/components/savedAreas/AreaNameForm';
import { StackScreen } from '~/components/ui/StackScreen';
import { useSavedAreaStore, useToastStore } from '~/hooks/useAppRuntime';
import type { ScreenProps } from '~/navigation/routes';

export function RenameAreaScreen({ navigation, route }: ScreenProps<'RenameArea'>) {
  const { t } = useTranslation();
  const area = useSavedAreaStore(({ areas }) => areas.find(({ id }) => id === route.params.areaId));
  const renameArea = useSavedAreaStore((state) => state.renameArea);
  const showToast = useToastStore((state) => state.showToast);

  return (
    <StackScreen title={t('savedAreas.rename')}>
      {area && (
        <AreaNameForm
          initialName={area.name}
          submitLabel={t('savedAreas.saveName')}
          onSubmit={(name) =>
            renameArea(area.id, name).then(
              () => navigation.popTo('SavedAreas'),
              () => showToast({ message: t('failure.storage'), tone: 'failure' }),
            )
          }
        />
      )}
    </StackScreen>
  );
}
