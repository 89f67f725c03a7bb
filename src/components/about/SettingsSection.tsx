import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OptionSetting } from './OptionSetting';

import { AppText } from '~/components/ui/AppText';
import { Row } from '~/components/ui/Row';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { SettingRow } from '~/components/ui/SettingRow';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { APP_LANGUAGE_ENDONYMS, APP_LANGUAGES } from '~/lib/appLanguages';
import { UNITS } from '~/lib/distance';
import { NAME_LANGUAGES } from '~/lib/nameLanguages';
import { APPEARANCES } from '~/lib/settings';

export function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unit, nameLanguage, appLanguage, appearance, updateSettings } = useSettingsStore(
    (state) => state,
  );

  return (
    <>
      <SectionCaption title={t('settings.title')} />
      <Row className="flex-wrap justify-between gap-y-0 py-1">
        <AppText>{t('settings.unit')}</AppText>
        <SegmentedControl
          label={t('settings.unit')}
          values={UNITS}
          selectedValue={unit}
          getValueLabel={(value) => t(`settings.units.${value}`)}
          onChange={(value) => updateSettings({ unit: value })}
          className="min-w-[180px]"
        />
      </Row>
      <SettingRow
        label={t('settings.nameLanguage')}
        value={NAME_LANGUAGES.find(({ code }) => code === nameLanguage)?.endonym}
        onPress={() => navigation.navigate('NameLanguage')}
      />
      <OptionSetting
        label={t('settings.appLanguage')}
        values={['system', ...APP_LANGUAGES] as const}
        selectedValue={appLanguage}
        getValueLabel={(value) =>
          value === 'system' ? t('settings.appearances.system') : APP_LANGUAGE_ENDONYMS[value]
        }
        onChange={(value) => updateSettings({ appLanguage: value })}
      />
      <OptionSetting
        label={t('settings.appearance')}
        values={APPEARANCES}
        selectedValue={appearance}
        getValueLabel={(value) => t(`settings.appearances.${value}`)}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </>
  );
}
