import { kebabCase } from 'es-toolkit';

import type { AppDriver } from '../appDriver';

import type { Scene } from './scene';
import { openSheet, scrollBy } from './steps';

async function openNameLanguages(app: AppDriver) {
  await app.openTab('about');
  await app.press(app.t('settings.nameLanguage'));
  await app.waitForText(app.t('settings.nameLanguageHint'));
}

export const ABOUT_SCENES: Scene[] = [
  { name: 'about', show: (app) => app.openTab('about') },
  {
    name: 'about-scrolled',
    async show(app) {
      await app.openTab('about');
      await scrollBy(app, 10_000);
    },
  },
  ...(['appearance', 'appLanguage'] as const).map((setting): Scene => ({
    name: `about-${kebabCase(setting)}`,
    async show(app) {
      await app.openTab('about');
      await openSheet(app, app.t(`settings.${setting}`));
    },
  })),
  { name: 'name-language', show: openNameLanguages },
  {
    name: 'name-language-empty',
    async show(app) {
      await openNameLanguages(app);
      await app.fillField(app.t('settings.findLanguage'), 'Klingon');
      await app.waitForText(app.t('settings.noLanguage'));
    },
  },
];
