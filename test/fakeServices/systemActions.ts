import type { Services, SharedFile } from '~/services/types';

type SystemActions = Pick<
  Services,
  | 'openUrl'
  | 'openSystemSettings'
  | 'copyText'
  | 'shareText'
  | 'shareFile'
  | 'printHtml'
  | 'clearImageCache'
>;

/** What the app handed to the operating system, oldest first. */
interface SystemActionLog {
  openedUrls: string[];
  copiedTexts: string[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  printedPages: string[];
  systemSettingsOpenCount: number;
  imageCacheClearCount: number;
}

export function createFakeSystemActions(): SystemActions & { actionLog: SystemActionLog } {
  const actionLog: SystemActionLog = {
    openedUrls: [],
    copiedTexts: [],
    sharedTexts: [],
    sharedFiles: [],
    printedPages: [],
    systemSettingsOpenCount: 0,
    imageCacheClearCount: 0,
  };
  return {
    actionLog,
    async openUrl(url) {
      actionLog.openedUrls.push(url);
    },
    async copyText(text) {
      actionLog.copiedTexts.push(text);
    },
    async shareText(text) {
      actionLog.sharedTexts.push(text);
    },
    async shareFile(file) {
      actionLog.sharedFiles.push(file);
    },
    async printHtml(html) {
      actionLog.printedPages.push(html);
    },
    async openSystemSettings() {
      actionLog.systemSettingsOpenCount += 1;
    },
    async clearImageCache() {
      actionLog.imageCacheClearCount += 1;
    },
  };
}
