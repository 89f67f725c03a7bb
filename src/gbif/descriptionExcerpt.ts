import { compile } from 'html-to-text';

/** About half a phone screen. The source page has the full text. */
const MAX_EXCERPT_LENGTH = 600;

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    // The default formats print headings in capitals, prefix quotes and join table cells.
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'th', 'td'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

function truncateAtWord(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  // Text without spaces, such as Chinese, is cut at the limit.
  const wholeWords = text.slice(0, MAX_EXCERPT_LENGTH + 1).replace(/\s+\S{0,40}$/, '');
  return `${wholeWords.slice(0, MAX_EXCERPT_LENGTH)}…`;
}

/** Converts an HTML or plain description to paragraphs separated by a blank line. */
export function createDescriptionExcerpt(description: string): string | null {
  const paragraphs = convertHtmlToText(description.replace(/\n\s*\n/g, '<br>'))
    .split('\n')
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
  return paragraphs.length > 0 ? truncateAtWord(paragraphs.join('\n\n')) : null;
}
