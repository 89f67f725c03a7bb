import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from './propertyOptions';

import { parseScientificNameParts } from '~/lib/scientificName';

/** Encloses each italic part in asterisks. */
function markItalics(name: string): string {
  return parseScientificNameParts(name)
    .map(({ text, isItalic }) => (isItalic ? `*${text}*` : text))
    .join('');
}

describe('parseScientificNameParts', () => {
  test.each([
    '*Parus major*',
    '*Parus major* Linnaeus, 1758',
    '*Parus* Linnaeus, 1758',
    '*Motacilla flava feldegg* Michahelles, 1830',
    '*Capsella bursa-pastoris* (L.) Medik.',
    '*Columba livia* var. *domestica* J.F.Gmelin, 1789',
    '*Pinus nigra* J.F.Arnold subsp. *pallasiana* (Lamb.) Holmboe',
    '*Fagus sylvatica* f. *purpurea*',
    '*Aucuba chinensis* Hook. f. ex Benth.',
    '*Exophiala nigricans* de Hoog',
    "*Phytotoma rutila* d'Orbigny, 1837",
    '*Aedes (Stegomyia) aegypti* (Linnaeus, 1762)',
    '*Mentha* ×*piperita* L.',
    '*Mentha* x *piperita*',
    '× *Festulolium loliaceum*',
    '*Salix alba* L. × *Salix fragilis* L.',
    '*Isoëtes lacustris*',
    '*Carex* sp.',
    'Asteraceae',
    'Animalia',
    'BOLD:AAJ6176',
    'SH1234567.09FU',
  ])('formats %s', (expectedMarkup) => {
    expect(markItalics(expectedMarkup.replaceAll('*', ''))).toBe(expectedMarkup);
  });

  const wordArbitrary = fc.constantFrom('Parus', 'major', 'var.', '×', '(L.)', ' ', ' ', '\n');
  const nameArbitrary = fc.string({
    unit: fc.oneof(wordArbitrary, fc.string({ unit: 'grapheme', maxLength: 2 })),
  });

  test('returns parts that concatenate to the input', () => {
    const property = fc.property(nameArbitrary, (name) => {
      expect(
        parseScientificNameParts(name)
          .map(({ text }) => text)
          .join(''),
      ).toBe(name);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('alternates italic and upright parts', () => {
    const property = fc.property(nameArbitrary, (name) =>
      parseScientificNameParts(name).every(
        (part, index, parts) => part.isItalic !== parts[index - 1]?.isItalic,
      ),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
