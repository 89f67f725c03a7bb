interface NamePart {
  text: string;
  isItalic: boolean;
}

/** What the position of a word allows it to be. */
type ExpectedWord = 'genus' | 'epithet' | 'genusOrEpithet' | 'authorship';

const TOKEN = /\s+|×|[^\s×]+/g;
const GENUS = /^[A-Z]([a-zë-]+|\.)$/;
const SUBGENUS = /^\([A-Z][a-z]+\)$/;
const EPITHET = /^[a-zß-öø-ÿ][a-zß-öø-ÿ-]+$/;
const HYBRID_SIGN = /^[×x]$/;
const RANK_MARKER = /^((notho)?(subsp|ssp|var|subvar|f|fo|subf|pv|ab|cf|aff)\.|forma|morph)$/;
const AUTHOR_PARTICLE =
  /^(and|auct|da|de|del|della|den|der|des|di|dos|du|et|ex|in|la|le|non|sensu|spp?|ten|ter|van|von|zu|zur)$/;

/** Ranks above genus are upright by convention. These are the ones that the name itself reveals. */
const HIGHER_TAXON =
  /^(Animalia|Plantae|Fungi|Bacteria|Chromista|Protozoa|Archaea|Viruses|.+(ceae|ales|idae|inae|iformes|mycota|mycetes|phyta|zoa))$/;

function isEpithet(word: string): boolean {
  return EPITHET.test(word) && !AUTHOR_PARTICLE.test(word) && !RANK_MARKER.test(word);
}

function isItalicWord(word: string, nextWord: string, expectedWord: ExpectedWord): boolean {
  const isGenus = GENUS.test(word) && (isEpithet(nextWord) || !HIGHER_TAXON.test(word));
  switch (expectedWord) {
    case 'genus':
      return isGenus;
    case 'epithet':
      return isEpithet(word) || (SUBGENUS.test(word) && isEpithet(nextWord));
    case 'genusOrEpithet':
      return isGenus || isEpithet(word);
    case 'authorship':
      return false;
  }
}

function getNextExpectedWord({ text, isItalic }: NamePart): ExpectedWord {
  if (HYBRID_SIGN.test(text)) return 'genusOrEpithet';
  return isItalic || RANK_MARKER.test(text) ? 'epithet' : 'authorship';
}

function classifyTokens(tokens: string[]): NamePart[] {
  let expectedWord: ExpectedWord = 'genus';
  return tokens.map((text, index) => {
    if (text.trim() === '') return { text, isItalic: false };
    const nextWord = tokens[index + 2] ?? '';
    const part = { text, isItalic: isItalicWord(text, nextWord, expectedWord) };
    expectedWord = getNextExpectedWord(part);
    return part;
  });
}

/** Splits `name` into alternating italic and upright parts that concatenate to `name`. */
export function parseScientificNameParts(name: string): NamePart[] {
  const tokens = classifyTokens(name.match(TOKEN) ?? []);
  const parts: NamePart[] = [];
  tokens.forEach((token, index) => {
    const previousPart = parts.at(-1);
    const isSpaceBeforeItalic = token.text.trim() === '' && tokens[index + 1]?.isItalic;
    if (previousPart && (previousPart.isItalic === token.isItalic || isSpaceBeforeItalic)) {
      previousPart.text += token.text;
    } else {
      parts.push({ ...token });
    }
  });
  return parts;
}
