import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { openTab } from '../support/userActions';

function queryPhoto(cell) {
  return within(cell).queryByTestId('photo', { includeHiddenElements: true });
}

test('a gallery cell requests its photo only when it is not below the viewport', async () => {
  await renderApp();
  await openTab('gallery');

  const cells = screen.getAllByTestId('gallery-item');
  expect(queryPhoto(cells[0])).not.toBeNull();
  expect(queryPhoto(cells.at(-1))).toBeNull();
});
