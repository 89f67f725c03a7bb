import path from 'node:path';

import { escapeRegExp } from 'es-toolkit';
import type { Browser, Page } from 'playwright-core';
import { createI18n } from '~/i18n/createI18n';
import type { Settings } from '~/lib/settings';

import type { PreviewParameters } from '../browser/previewParameters';

import { createPageMonitor } from './pageMonitor';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface Device {
  phone: keyof typeof PHONES;
  locale: 'en-IE' | 'de-DE';
  hasLargeText?: boolean;
}

export interface LaunchState {
  parameters?: Partial<PreviewParameters>;
  /** Stored before the first start. */
  settings?: Partial<Settings>;
}

type Role = Parameters<Page['getByRole']>[0];

const ACTION_TIMEOUT_MS = 60_000;

async function createPage(browser: Browser, origin: string, device: Device, state: LaunchState) {
  const { viewport, insets } = PHONES[device.phone];
  const storedSettings = JSON.stringify({ version: 1, fields: state.settings ?? {} });
  const page = await browser.newPage({
    baseURL: origin,
    viewport,
    deviceScaleFactor: 2,
    locale: device.locale,
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: [{ name: 'settings', value: storedSettings }] }],
    },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const scriptNames = ['suspendLongTimers', 'countMutations'];
  if (device.hasLargeText) scriptNames.push('enlargeText');
  for (const scriptName of scriptNames) {
    await page.addInitScript({ path: path.join(__dirname, 'pageScripts', `${scriptName}.js`) });
  }
  return page;
}

/** Opens the dev entry at `origin` with empty storage, and returns the actions of a user. */
export async function openApp(
  browser: Browser,
  origin: string,
  device: Device,
  state: LaunchState = {},
) {
  const page = await createPage(browser, origin, device, state);
  const monitor = createPageMonitor(page);
  const t = createI18n().getFixedT(device.locale);

  async function restart(parameters: LaunchState['parameters'] = {}) {
    const entries = Object.entries(parameters).map(([name, value]) => [name, String(value)]);
    await page.goto(`/?${new URLSearchParams(entries)}`);
    await page.getByRole('heading').first().waitFor();
  }

  /** Finds a control by its label, or by one of the comma-separated parts of its label. */
  function getControl(label: string, role: Role = 'button') {
    return page.getByRole(role, { name: new RegExp(`(^|, )${escapeRegExp(label)}(,|$)`) });
  }

  /** Finds the list items of the screen on top. */
  function getItems(testId: string) {
    return page.getByRole('button').and(page.getByTestId(testId));
  }

  await restart(state.parameters);
  return {
    ...monitor,
    page,
    t,
    restart,
    getControl,
    getItems,
    press: (label: string, role?: Role) => getControl(label, role).last().click(),
    pressFirstItem: (testId: string) => getItems(testId).first().click(),
    openTab: (tab: 'map' | 'species' | 'gallery' | 'datasets' | 'about') =>
      page.getByTestId(`tab-${tab}`).click(),
    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(text),
    waitForText: (text: string) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async setColorScheme(colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      await monitor.waitUntilIdle();
    },
  };
}

export type AppDriver = Awaited<ReturnType<typeof openApp>>;
