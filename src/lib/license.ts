import type { Photo } from './occurrence';

interface License {
  label: string;
  /** Rebuilt from the recognized parts, never copied from the publisher's text. */
  url: string | null;
  /** True for a Creative Commons license, CC0 and the public domain. */
  isCreativeCommons: boolean;
}

const ORIGIN = 'https://creativecommons.org';
const MISSING_LICENSE = /^(unspecified|unsupported)?$/i;
const URL_PREFIX = /^(?:https?:\/\/)?(?:www\.)?creativecommons\.org\/(?:licenses|publicdomain)\//;
const URL_SUFFIX = /\/(?:legalcode|deed)[^/]*$|[?#].*$/;

// These match the output of extractLicenseTerms.
const ATTRIBUTION_TERMS =
  /^cc (by(?: nc)?(?: sa| nd)?|by nd nc)(?: ([1-4]) (\d)(?: ([a-z]{2}|igo)| international| unported| generic)?)?$/;
const ZERO_TERMS = /^cc ?(?:0|zero)(?: 1 0)?(?: universal)?$/;
const PUBLIC_DOMAIN_MARK_TERMS = /^(?:cc|public domain) mark(?: 1 0)?$/;
const PUBLIC_DOMAIN_TERMS = /^public ?domain$/;

/** Reduces a URL, an enum value or a label to one form, such as "cc by nc 4 0". */
function extractLicenseTerms(text: string): string {
  return text
    .toLowerCase()
    .replace(URL_PREFIX, 'cc ')
    .replace(URL_SUFFIX, '')
    .replace(/[\s_./-]+/g, ' ')
    .trim();
}

function parseAttributionLicense(terms: string): License | null {
  const [, elements, majorVersion, minorVersion, jurisdiction] =
    ATTRIBUTION_TERMS.exec(terms) ?? [];
  if (!elements) return null;
  const version = majorVersion && `${majorVersion}.${minorVersion}`;
  const parts = [elements.replace(/ /g, '-'), version, jurisdiction].filter(Boolean);
  return {
    label: `CC ${parts.join(' ').toUpperCase()}`,
    // The legal text differs between versions, so a license without one has no URL.
    url: version ? `${ORIGIN}/licenses/${parts.join('/')}/` : null,
    isCreativeCommons: true,
  };
}

function parsePublicDomain(terms: string): License | null {
  if (ZERO_TERMS.test(terms)) {
    return { label: 'CC0 1.0', url: `${ORIGIN}/publicdomain/zero/1.0/`, isCreativeCommons: true };
  }
  const isMark = PUBLIC_DOMAIN_MARK_TERMS.test(terms);
  if (!isMark && !PUBLIC_DOMAIN_TERMS.test(terms)) return null;
  const url = isMark ? `${ORIGIN}/publicdomain/mark/1.0/` : null;
  return { label: 'Public domain', url, isCreativeCommons: true };
}

/** Reads a license URL, enum value or label. Other text becomes the label unchanged. */
export function parseLicense(license: string | null): License | null {
  const text = license?.trim() ?? '';
  if (MISSING_LICENSE.test(text)) return null;
  const terms = extractLicenseTerms(text);
  return (
    parseAttributionLicense(terms) ??
    parsePublicDomain(terms) ?? { label: text, url: null, isCreativeCommons: false }
  );
}

/** Returns "creator · license" without the missing parts, which can leave an empty string. */
export function formatPhotoCredit(photo: Photo): string {
  return [photo.creator?.trim(), parseLicense(photo.license)?.label].filter(Boolean).join(' · ');
}
