import { version } from '../../package.json';

import { createRequestHeaders } from '~/services/requestHeaders';

test('API and image requests name the app, its version and the contact URL', () => {
  const { api, image } = createRequestHeaders('https://example.org/contact');

  const expectedUserAgent = `Nearwild/${version} (https://example.org/contact)`;
  expect(api['User-Agent']).toBe(expectedUserAgent);
  expect(image['User-Agent']).toBe(expectedUserAgent);
});

test.each([undefined, ''])('the User-Agent omits contactUrl %j', (contactUrl) => {
  expect(createRequestHeaders(contactUrl).api['User-Agent']).toBe(`Nearwild/${version}`);
});

test('API requests ask the HTTP cache to neither answer nor store them', () => {
  expect(createRequestHeaders(undefined).api['Cache-Control']).toBe('no-cache, no-store');
});

test('image requests remain cacheable', () => {
  expect(createRequestHeaders(undefined).image).not.toHaveProperty('Cache-Control');
});
