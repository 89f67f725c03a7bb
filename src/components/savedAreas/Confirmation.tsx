import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a sheet that asks before something is lost. */
export function Confirmation({ message, confirmLabel, onConfirm, onCancel }: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <AppText role="alert" tone="muted" className="mb-2">
        {message}
      </AppText>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
