import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { version } from '../../package.json';

import { SettingsSection } from '~/components/about/SettingsSection';
import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { ContentColumn } from '~/components/ui/ContentColumn';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SettingRow } from '~/components/ui/SettingRow';
import { GBIF_WEBSITE_URL } from '~/gbif/pageUrls';
import { useSavedAreaStore } from '~/hooks/useAppRuntime';
import { useCacheControl } from '~/hooks/useCacheControl';
import { useDeviceActions } from '~/hooks/useDeviceActions';
import { useFormatters } from '~/hooks/useFormatters';
import { formatByteCount } from '~/lib/numbers';

function TextSection({ title, paragraphs }: { title: string; paragraphs: string[] }) {
  return (
    <>
      <SectionCaption title={title} />
      <View className="gap-2.5 border-b-hairline border-divider bg-surface px-4 py-3">
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} variant="secondary">
            {paragraph}
          </AppText>
        ))}
      </View>
    </>
  );
}

export function AboutTabScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { locale, formatCount } = useFormatters();
  const { openUrl } = useDeviceActions();
  const { byteCount, clearCache } = useCacheControl();
  const savedAreaCount = useSavedAreaStore(({ areas }) => areas.length);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <View className="flex-1 bg-background">
      <View className="bg-cream" style={{ paddingTop: insets.top }}>
        <ContentColumn className="flex-row items-center gap-3.5 p-4">
          <Image
            accessibilityLabel=""
            source={require('../../assets/images/logo.png')}
            style={{ width: 56, height: 56, borderRadius: 14 }}
          />
          <View className="flex-1">
            <AppText role="heading" variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {t('about.appName')}
            </AppText>
            <AppText variant="secondary" tone="muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {t('about.tagline')}
            </AppText>
          </View>
        </ContentColumn>
      </View>
      <ScrollView ref={scrollViewRef}>
        <ContentColumn>
          <SettingsSection />
          <SectionCaption title={t('settings.storage')} />
          <SettingRow
            label={t('savedAreas.title')}
            value={formatCount(savedAreaCount)}
            onPress={() => navigation.navigate('SavedAreas')}
          />
          <SettingRow
            variant="destructive"
            label={t('settings.clearCache')}
            value={formatByteCount(byteCount, locale)}
            onPress={clearCache}
          />
          <TextSection title={t('about.appTitle')} paragraphs={[t('about.app')]} />
          <TextSection
            title={t('about.sourceTitle')}
            paragraphs={[t('about.source'), t('about.counts')]}
          />
          <SettingRow
            variant="link"
            label={t('about.openGbif')}
            onPress={() => openUrl(GBIF_WEBSITE_URL)}
          />
          <TextSection
            title={t('about.privacyTitle')}
            paragraphs={[
              t('about.privacyApp'),
              t('about.privacyRequests'),
              t('about.privacyStorage'),
            ]}
          />
          <AppText variant="caption" tone="muted" className="p-6 text-center">
            {t('about.version', { version })}
          </AppText>
        </ContentColumn>
      </ScrollView>
    </View>
  );
}
