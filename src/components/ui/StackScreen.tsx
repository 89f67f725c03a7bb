import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BAR_MAX_FONT_SCALE } from './AppText';
import { ContentColumn } from './ContentColumn';
import { IconButton } from './IconButton';

interface StackScreenProps {
  title: string;
  /** Sits in the bar, below the title. */
  toolbar?: ReactNode;
  /** True when the content is a list that runs under the home bar and ends with a HomeBarSpacer. */
  extendsUnderHomeBar?: boolean;
  children: ReactNode;
}

export function HomeBarSpacer() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

/** A pushed screen with a back button. Its content stays clear of the keyboard and the home bar. */
export function StackScreen({ title, toolbar, extendsUnderHomeBar, children }: StackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      testID="stack-screen"
      behavior="padding"
      // The keyboard covers the home bar, which the content below already pads for.
      keyboardVerticalOffset={-insets.bottom}
      className="flex-1 bg-background"
    >
      <View
        className="border-b-hairline border-divider bg-surface"
        style={{ paddingTop: insets.top }}
      >
        <ContentColumn>
          <View className="min-h-14 flex-row items-center gap-2 pl-3 pr-4">
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
            <AppText
              role="heading"
              variant="heading"
              className="flex-1"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          </View>
          {toolbar}
        </ContentColumn>
      </View>
      <View className="flex-1" style={{ paddingBottom: extendsUnderHomeBar ? 0 : insets.bottom }}>
        <ContentColumn className="flex-1">{children}</ContentColumn>
      </View>
    </KeyboardAvoidingView>
  );
}
