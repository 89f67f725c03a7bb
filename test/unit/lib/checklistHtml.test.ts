import { buildChecklistRow } from './checklistRow';

import type { ChecklistRow } from '~/lib/checklist';
import { buildChecklistHtml } from '~/lib/checklistHtml';

const TEXT = {
  language: 'en',
  title: 'Birds of Peja',
  detailLines: ['Within 25 km', 'Birds · May'],
  countLabel: 'Records',
  photoCreditsTitle: 'Photo credits',
  attribution: 'Data from GBIF.org',
};
const PHOTO = { dataUri: 'data:image/jpeg;base64,AAAA', credit: 'Ana Berisha · CC BY 4.0' };

function renderRow(overrides: Partial<ChecklistRow> = {}): string {
  return buildChecklistHtml([buildChecklistRow(overrides)], TEXT);
}

describe('buildChecklistHtml', () => {
  test.each([
    TEXT.title,
    ...TEXT.detailLines,
    TEXT.countLabel,
    TEXT.attribution,
    'Great Tit',
    '<i>Parus major</i>',
    'Paridae',
    '1,234',
  ])('includes "%s"', (expectedText) => {
    expect(renderRow()).toContain(expectedText);
  });

  test('renders one tick box per species', () => {
    const html = buildChecklistHtml(Array(68).fill(buildChecklistRow()), TEXT);
    expect(html.match(/class="tick-box"/g)).toHaveLength(68);
  });

  test('embeds a photo', () => {
    expect(renderRow({ photo: PHOTO })).toContain(`src="${PHOTO.dataUri}"`);
  });

  test('credits a photo under its species', () => {
    expect(renderRow({ photo: PHOTO })).toContain(`<i>Parus major</i>: ${PHOTO.credit}`);
  });

  test('renders a placeholder without a photo', () => {
    expect(renderRow()).toContain('class="photo placeholder"');
  });

  test('omits the credits title without photos', () => {
    expect(renderRow()).not.toContain(TEXT.photoCreditsTitle);
  });

  test('renders a badge for a threatened species', () => {
    expect(renderRow({ redListCategory: 'VU' })).toContain('IUCN VU');
  });

  test('renders no badge for a species of least concern', () => {
    expect(renderRow({ redListCategory: 'LC' })).not.toContain('IUCN');
  });

  test('prints nothing for missing values', () => {
    expect(renderRow({ commonName: null, family: null, redListCategory: null })).not.toContain(
      'null',
    );
  });

  test('references no external resource', () => {
    const html = renderRow({ photo: { ...PHOTO, dataUri: 'https://example.org/photo.jpg' } });
    expect(html).not.toMatch(/https?:|url\(|@import/);
  });

  test('escapes every text', () => {
    const markup = '"><marquee>';
    const row = buildChecklistRow({
      commonName: markup,
      scientificName: markup,
      family: markup,
      redListCategory: markup,
      sourceUrl: markup,
      photo: { dataUri: `data:${markup}`, credit: markup },
    });
    const text = {
      language: 'en',
      title: markup,
      detailLines: [markup],
      countLabel: markup,
      photoCreditsTitle: markup,
      attribution: markup,
    };
    expect(buildChecklistHtml([row], text)).not.toContain('<marquee');
  });
});
