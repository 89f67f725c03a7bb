import { formatPhotoCredit, parseLicense } from '~/lib/license';

describe('parseLicense', () => {
  test.each([
    ['http://creativecommons.org/licenses/by/4.0/legalcode', 'CC BY 4.0', 'licenses/by/4.0'],
    [
      'http://creativecommons.org/licenses/by-nc-nd/3.0/',
      'CC BY-NC-ND 3.0',
      'licenses/by-nc-nd/3.0',
    ],
    [
      'https://www.creativecommons.org/licenses/by-sa/2.5/deed.de',
      'CC BY-SA 2.5',
      'licenses/by-sa/2.5',
    ],
    [
      'https://creativecommons.org/licenses/by/3.0/au/?ref=chooser',
      'CC BY 3.0 AU',
      'licenses/by/3.0/au',
    ],
    [
      'http://creativecommons.org/publicdomain/zero/1.0/legalcode',
      'CC0 1.0',
      'publicdomain/zero/1.0',
    ],
    ['http://creativecommons.org/publicdomain/mark/1.0/', 'Public domain', 'publicdomain/mark/1.0'],
    ['CC_BY_NC_4_0', 'CC BY-NC 4.0', 'licenses/by-nc/4.0'],
    ['CC0_1_0', 'CC0 1.0', 'publicdomain/zero/1.0'],
    ['CC BY-SA 4.0', 'CC BY-SA 4.0', 'licenses/by-sa/4.0'],
    ['CC BY-SA 3.0 DE', 'CC BY-SA 3.0 DE', 'licenses/by-sa/3.0/de'],
    [' cc-by 4.0 International', 'CC BY 4.0', 'licenses/by/4.0'],
  ])('reads "%s" as %s', (license, label, path) => {
    const url = `https://creativecommons.org/${path}/`;
    expect(parseLicense(license)).toEqual({ label, url, isCreativeCommons: true });
  });

  test.each(['CC BY-NC-ND', 'Public domain'])('recognizes "%s" without a URL', (label) => {
    expect(parseLicense(label)).toEqual({ label, url: null, isCreativeCommons: true });
  });

  test.each([
    '© All rights reserved',
    'Not CC BY 4.0',
    'Not in the public domain',
    'https://example.org/creativecommons.org/licenses/by/4.0/',
    'https://creativecommons.org.example.org/licenses/by/4.0/',
  ])('keeps "%s" as free text', (label) => {
    expect(parseLicense(label)).toEqual({ label, url: null, isCreativeCommons: false });
  });

  test.each([null, ' ', 'UNSPECIFIED', 'UNSUPPORTED'])('returns null for %j', (license) => {
    expect(parseLicense(license)).toBeNull();
  });
});

test.each([
  ['Ana Berisha · CC BY 4.0', 'Ana Berisha', 'CC_BY_4_0'],
  ['Ana Berisha', 'Ana Berisha', 'UNSPECIFIED'],
  ['© All rights reserved', ' ', '© All rights reserved'],
  ['', null, null],
])(
  'formatPhotoCredit returns "%s" for creator %j and license %j',
  (expectedText, creator, license) => {
    const photo = { occurrenceKey: 1, mediaHash: '0'.repeat(32), creator, license };
    expect(formatPhotoCredit(photo)).toBe(expectedText);
  },
);
