import type { DeviceLocale } from '~/lib/settings';
import type { SharedFile } from '~/services/types';

import type { FakeLocationService } from '../../test/fakeServices/location';

const MEASUREMENT_SYSTEM_BY_REGION: Partial<Record<string, 'us' | 'uk'>> = { US: 'us', GB: 'uk' };

function getDeviceLocale(): DeviceLocale {
  // Chromium on Linux can report a POSIX locale, such as en-US@posix, which is not a valid tag.
  const languageTags = navigator.languages.map((tag) => tag.replace(/@.*/, ''));
  const { region = '' } = new Intl.Locale(languageTags[0] ?? 'en');
  return { languageTags, measurementSystem: MEASUREMENT_SYSTEM_BY_REGION[region] ?? 'metric' };
}

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

async function openHtmlWindow(html: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
  if (!window.open(url)) throw new Error('The browser blocked the print window');
}

/** Browser stand-ins for what the operating system does on a phone. */
export function createBrowserSystemActions(location: FakeLocationService) {
  const copyText = (text: string) => navigator.clipboard.writeText(text);
  return {
    getDeviceLocale,
    copyText,
    shareText: (text: string) =>
      'share' in navigator ? navigator.share({ text }) : copyText(text),
    shareFile: downloadFile,
    printHtml: openHtmlWindow,
    async openUrl(url: string) {
      window.open(url, '_blank', 'noopener');
    },
    async openSystemSettings() {
      if (!window.confirm('Preview of the system settings: allow location access?')) return;
      location.setState({ permission: 'granted', isEnabled: true });
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    // A page cannot clear the browser's HTTP cache.
    clearImageCache: async () => {},
  };
}
