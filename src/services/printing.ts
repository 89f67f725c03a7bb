import { printAsync } from 'expo-print';

/** In points. iOS defaults to no margins; Android ignores these and uses the page's CSS. */
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_ERROR_CODE;
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: IOS_PAGE_MARGINS });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}
