import { buildDataset } from '../../fakeGbif';

import { createTestClient, OPTIONS } from './support';

import { fetchDataset, fetchOrganizationTitle } from '~/gbif/datasets';

async function fetchDescription(description: string | undefined) {
  const dataset = buildDataset({ description });
  const { client } = createTestClient({ datasets: [dataset] });
  return (await fetchDataset(client, dataset.key, OPTIONS)).description;
}

test.each([
  ['<p>Moths &amp; <i>bats</i></p><p>Annual.</p>', 'Moths & bats\n\nAnnual.'],
  ['See <a href="https://example.org">the atlas</a>.', 'See the atlas.'],
  ['<h2>Methods</h2><ul><li>Traps</li><li>Nets</li></ul>', 'Methods\n\n• Traps\n\n• Nets'],
  ['One wrapped\nline.\n\nDepth < 5 m.', 'One wrapped line.\n\nDepth < 5 m.'],
  ['<p><img src="logo.png"></p><script>run()</script>', null],
  [undefined, null],
])('fetchDataset converts the description %j to %j', async (description, expectedText) => {
  expect(await fetchDescription(description)).toBe(expectedText);
});

test('fetchDataset cuts a description at a word after stripping its tags', async () => {
  const description = await fetchDescription('<b>beetle</b> '.repeat(200));
  expect(description).toBe(`${'beetle '.repeat(85).trim()}…`);
});

test('fetchDataset cuts a description without spaces at 600 characters', async () => {
  expect(await fetchDescription('鳥'.repeat(700))).toBe(`${'鳥'.repeat(600)}…`);
});

test('fetchDataset rejects as notFound for an unknown key', async () => {
  await expect(fetchDataset(createTestClient().client, 'unknown', OPTIONS)).rejects.toMatchObject({
    kind: 'notFound',
  });
});

test('fetchOrganizationTitle returns the name of the publisher', async () => {
  const { publishingOrganizationKey } = buildDataset();
  const { client } = createTestClient();
  expect(await fetchOrganizationTitle(client, publishingOrganizationKey, OPTIONS)).toBe(
    'Sample publisher',
  );
});
