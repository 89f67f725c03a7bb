import palettes from '~/theme/palettes.json';

const colors = palettes.light;

// A print web view cannot load the app's bundled fonts, so each stack continues with system fonts.
const SANS_SERIF_FONTS = "Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
const SERIF_FONTS = "'Source Serif 4', 'Iowan Old Style', 'Noto Serif', Georgia, serif";

/**
 * The page has no fixed size, so it fits A4 and Letter. Species are inline blocks because no
 * engine splits one across pages, whereas WebKit ignores break-inside on grid and flex items.
 */
export const CHECKLIST_STYLES = `
@page { margin: 13mm 14mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9pt/1.35 ${SANS_SERIF_FONTS}; color: ${colors.foreground}; overflow-wrap: anywhere; }
ol { list-style: none; }

header { margin-bottom: 5mm; padding: 6mm 7mm; border-radius: 4mm; background: ${colors.cream}; }
.brand { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.14em; text-transform: uppercase; color: ${colors.accent}; }
.brand svg { width: 3.6mm; height: 3.6mm; margin-right: 1.4mm; vertical-align: -0.8mm; }
h1 { margin: 1.5mm 0 2mm; font: 600 22pt/1.15 ${SERIF_FONTS}; }
.detail { font-size: 9.5pt; line-height: 1.5; color: ${colors.muted}; }

.column-titles, .species-list { font-size: 0; }
.column-title, .species { display: inline-block; width: 48%; vertical-align: top; }
.column-title:nth-child(odd), .species:nth-child(odd) { margin-right: 3.9%; }
.column-title, h2 { font-size: 7pt; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.muted}; }
.column-title { padding-bottom: 1.5mm; text-align: right; }
.species { border-top: 0.5pt solid ${colors.outline}; font-size: 9pt; break-inside: avoid; }
.row { display: flex; align-items: center; padding: 1.8mm 0; }
.tick-box { flex: none; width: 4.6mm; height: 4.6mm; border: 1pt solid ${colors.accent}; border-radius: 1.2mm; }
.photo { flex: none; width: 17mm; height: 17mm; margin: 0 3mm; border-radius: 3mm; object-fit: cover; }
.placeholder { padding: 5mm; background: ${colors['accent-soft']}; color: ${colors.accent}; }
.placeholder svg { display: block; opacity: 0.55; }
.names { flex: 1; min-width: 0; }
.common-name { font-size: 10pt; font-weight: 600; line-height: 1.2; }
.scientific-name { font: 9.5pt/1.3 ${SERIF_FONTS}; color: ${colors.muted}; }
.scientific-name:first-child { font-size: 11pt; color: ${colors.foreground}; }
.taxonomy { margin-top: 0.6mm; font-size: 7pt; color: ${colors.muted}; }
.badge { display: inline-block; margin-left: 1mm; padding: 0.2mm 1.6mm; border-radius: 2mm; font-weight: 600; background: ${colors['danger-soft']}; color: ${colors.danger}; }
.count { flex: none; margin-left: 2mm; font-size: 10pt; font-weight: 600; font-variant-numeric: tabular-nums; color: ${colors.accent}; }

footer { margin-top: 4mm; padding-top: 4mm; border-top: 1pt solid ${colors.accent}; font-size: 7pt; color: ${colors.muted}; }
h2 { margin: 4mm 0 1.5mm; break-after: avoid; }
.credit { display: inline-block; width: 50%; padding: 0 4mm 0.6mm 0; vertical-align: top; }
.credit i { color: ${colors.foreground}; }
.attribution { font-size: 8pt; break-inside: avoid; }
`;
