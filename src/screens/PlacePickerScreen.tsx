import { useTranslation } from 'react-i18next';

import { StackScreen } from '~/components/ui/StackScreen';

export function PlacePickerScreen() {
  const { t } = useTranslation();
  return <StackScreen title={t('header.choosePlace')}>{null}</StackScreen>;
}
