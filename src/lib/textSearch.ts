import { deburr } from 'es-toolkit';

const APOSTROPHES = /['‘’ʼʻ`´′]/g;
const HYPHENS = /[-\u00ad\u2010-\u2015\u2212]/g;

/** Trims, collapses whitespace and composes accents, so equal input makes an equal request. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns lowercase words without accents or apostrophes. A hyphen separates words. */
function extractWords(text: string): string[] {
  // deburr keeps precomposed Greek and Cyrillic letters, so the text is decomposed first.
  return deburr(text.normalize('NFD').toLowerCase())
    .normalize('NFC')
    .replace(/ς/g, 'σ')
    .replace(/ı/g, 'i')
    .replace(APOSTROPHES, '')
    .replace(HYPHENS, ' ')
    .split(/\s+/);
}

/**
 * A match lies inside one word or starts with one: "weisstanne" matches "Weiß-Tanne", but "owl"
 * does not match "Yellow Loosestrife".
 */
function containsWord(candidateWords: string[], searchWord: string): boolean {
  return candidateWords.some(
    (word, index) =>
      word.includes(searchWord) || candidateWords.slice(index).join('').startsWith(searchWord),
  );
}

/** Returns whether `candidate` contains every word of `searchText`. Blank text matches anything. */
export function matchesSearchText(candidate: string, searchText: string): boolean {
  const candidateWords = extractWords(candidate);
  return extractWords(searchText).every((word) => containsWord(candidateWords, word));
}
