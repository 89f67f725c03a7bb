import langs from 'langs';

interface NameLanguage {
  /** ISO 639-2/T, the code of GBIF's vernacular names. */
  code: string;
  endonym: string;
  englishName: string;
}

const FALLBACK_NAME_LANGUAGE = 'eng';

/** ISO 639-1 codes of the languages that the picker offers. */
const LANGUAGE_SUBTAGS = new Set(
  `af ar be bg ca cs cy da de el en es et eu fa fi fr ga gl he hi hr hu id is it ja ko lt lv mi mk
   ms nb nl pl pt ro ru sk sl sq sr sv sw th tr uk vi zh`.split(/\s+/),
);

/** Android reports the withdrawn codes of Hebrew and Indonesian. Norwegian maps to Bokmål. */
const SUBTAG_ALIASES = new Map([
  ['iw', 'he'],
  ['in', 'id'],
  ['no', 'nb'],
  ['nn', 'nb'],
]);

const languages = langs.all().filter((language) => LANGUAGE_SUBTAGS.has(language['1']));
const codeBySubtag = new Map(languages.map((language) => [language['1'], language['2T']]));
const collator = new Intl.Collator('en');

/** Sorted by endonym, Latin script first. */
export const NAME_LANGUAGES: NameLanguage[] = languages
  .map(({ '2T': code, local, name }) => ({ code, endonym: local, englishName: name }))
  .sort((first, second) => collator.compare(first.endonym, second.endonym));

function findNameLanguage(languageTag: string): string | undefined {
  const [subtag = ''] = languageTag.toLowerCase().split(/[-_]/);
  return codeBySubtag.get(SUBTAG_ALIASES.get(subtag) ?? subtag);
}

/** Returns the code of the first supported BCP 47 tag in `languageTags`, or 'eng'. */
export function getDefaultNameLanguage(languageTags: string[]): string {
  return languageTags.map(findNameLanguage).find(Boolean) ?? FALLBACK_NAME_LANGUAGE;
}
