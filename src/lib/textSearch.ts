import { deburr } from 'es-toolkit';

const APOSTROPHES = /['‘’ʼʻ`´′]/g;
const HYPHENS = /[-\u00ad\u2010-\u2015\u2212]/g;

/** Trims, collapses whitespace and composes accents, so equal input makes an equal request. */
export function normalizeSearchText(text: string): string {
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

/** Returns whether `candidate` contains every word of `searchText`. Blank text matches anything. */
export function matchesSearchText(candidate: string, searchText: string): boolean {
  // Joined, so that "weisstanne" matches "Weiß-Tanne".
  const candidateText = extractWords(candidate).join('');
  return extractWords(searchText).every((word) => candidateText.includes(word));
}
