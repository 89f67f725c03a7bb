import { escape } from 'es-toolkit';

import type { ChecklistRow } from './checklist';
import { CHECKLIST_STYLES } from './checklistStyles';
import { formatCount } from './numbers';
import { parseScientificNameParts } from './scientificName';
import { isThreatened } from './species';

interface ChecklistText {
  /** The BCP 47 tag of the app language. */
  language: string;
  title: string;
  /** The area, the filters and the date. */
  detailLines: string[];
  /** The title of the count column. */
  countLabel: string;
  photoCreditsTitle: string;
  attribution: string;
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const LEAF_ICON = `<svg viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.7"
 stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
<path d="M6.5 17.5C2.5 10 9 3.5 21 3c-.5 12-7 18.5-14.5 14.5ZM3 21 15 9"/></svg>`;

/** Returns the row's photo if it is embedded. Any other URI would be an external resource. */
function getEmbeddedPhoto({ photo }: ChecklistRow): ChecklistRow['photo'] {
  return photo?.dataUri.startsWith('data:') ? photo : null;
}

function renderScientificName(name: string): string {
  return parseScientificNameParts(name)
    .map(({ text, isItalic }) => (isItalic ? `<i>${escape(text)}</i>` : escape(text)))
    .join('');
}

function renderPhoto(row: ChecklistRow): string {
  const photo = getEmbeddedPhoto(row);
  return photo
    ? `<img class="photo" alt="" src="${escape(photo.dataUri)}">`
    : `<div class="photo placeholder">${LEAF_ICON}</div>`;
}

function renderBadge({ redListCategory }: ChecklistRow): string {
  if (!redListCategory || !isThreatened(redListCategory)) return '';
  return `<span class="badge">IUCN ${redListCategory}</span>`;
}

function renderSpecies(row: ChecklistRow, language: string): string {
  return `<li class="species"><div class="row">
<div class="tick-box"></div>
${renderPhoto(row)}
<div class="names">
${row.commonName ? `<p class="common-name">${escape(row.commonName)}</p>` : ''}
<p class="scientific-name">${renderScientificName(row.scientificName)}</p>
<p class="taxonomy">${escape(row.family ?? '')} ${renderBadge(row)}</p>
</div>
<p class="count">${formatCount(row.count, language)}</p>
</div></li>`;
}

function renderCredit(row: ChecklistRow): string {
  const credit = getEmbeddedPhoto(row)?.credit;
  if (!credit) return '';
  return `<li class="credit">${renderScientificName(row.scientificName)}: ${escape(credit)}</li>`;
}

function renderPhotoCredits(rows: ChecklistRow[], title: string): string {
  const credits = rows.map(renderCredit).join('');
  return credits && `<h2>${escape(title)}</h2><ol>${credits}</ol>`;
}

/** Returns a self-contained HTML document that prints as a two-column photo checklist. */
export function buildChecklistHtml(rows: ChecklistRow[], text: ChecklistText): string {
  const columnTitle = `<p class="column-title">${escape(text.countLabel)}</p>`;
  return `<!DOCTYPE html>
<html lang="${escape(text.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escape(text.title)}</title>
<style>${CHECKLIST_STYLES}</style>
</head>
<body>
<header>
<p class="brand">${LEAF_ICON}Nearwild</p>
<h1>${escape(text.title)}</h1>
${text.detailLines.map((line) => `<p class="detail">${escape(line)}</p>`).join('')}
</header>
<main>
<div class="column-titles">${columnTitle.repeat(Math.min(rows.length, 2))}</div>
<ol class="species-list">${rows.map((row) => renderSpecies(row, text.language)).join('')}</ol>
</main>
<footer>
<p class="attribution">${escape(text.attribution)}</p>
${renderPhotoCredits(rows, text.photoCreditsTitle)}
</footer>
</body>
</html>`;
}
