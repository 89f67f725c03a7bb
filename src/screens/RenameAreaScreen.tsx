import { useTranslation } from 'react-i18next';

import { AreaNameForm } from '~/components/savedAreas/AreaNameForm';
import { StackScreen } from '~/components/ui/StackScreen';
import { useSavedAreas, useToast } from '~/hooks/useAppRuntime';
import type { ScreenProps } from '~/navigation/routes';

export function RenameAreaScreen({ navigation, route }: ScreenProps<'RenameArea'>) {
  const { t } = useTranslation();
  const area = useSavedAreas(({ areas }) => areas.find(({ id }) => id === route.params.areaId));
  const renameArea = useSavedAreas((state) => state.renameArea);
  const showToast = useToast((state) => state.showToast);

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
