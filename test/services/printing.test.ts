import { printAsync } from 'expo-print';

import { printHtml } from '~/services/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function mockPrintError(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('printHtml opens the print dialog with half-inch margins', async () => {
  await printHtml('<p>Checklist</p>');

  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p>Checklist</p>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('printHtml resolves when the user cancels the dialog', async () => {
  mockPrintError('ERR_PRINT_INCOMPLETE');

  await expect(printHtml('<p>Checklist</p>')).resolves.toBeUndefined();
});

test('printHtml rejects when the page cannot be rendered', async () => {
  mockPrintError('ERR_PDF_NOT_RENDERED');

  await expect(printHtml('<p>Checklist</p>')).rejects.toThrow('ERR_PDF_NOT_RENDERED');
});
