import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useTheme } from '~/theme/theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** With an icon, the field is a search bar and its label is spoken but not shown. */
  icon?: IconName;
  errorMessage?: string | null;
  value: string;
  onChangeText: (text: string) => void;
}

export function TextField({ label, icon, errorMessage, className, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-divider';
  useAnnouncement(errorMessage ?? null);

  return (
    <View className={clsx('gap-1.5', className)}>
      {!icon && (
        <AppText aria-hidden variant="secondaryMedium" tone="muted">
          {label}
        </AppText>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 border bg-fill pl-3.5',
          icon ? 'rounded-full' : 'rounded-xl',
          errorMessage ? 'border-danger' : validBorderClass,
        )}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          // iOS colors its caret with this; Android would paint selected text opaque.
          selectionColor={Platform.select({ ios: colors.accent })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // No line height: iOS misaligns single-line input text that has one.
          className="min-h-11 min-w-0 flex-1 font-regular text-[16px] text-foreground web:outline-none"
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearText')}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="secondary" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}
