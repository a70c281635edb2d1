import { brandColors, lightColors as colors } from '../../config/colors';
import { PAGE_MARGIN_POINTS } from './layout';

/** TrueType files in Base64. */
export interface EmbeddedFonts {
  regular: string;
  semibold: string;
}

function buildFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Lexend; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Records are blocks with a floated photo, because WebKit does not paginate flex containers. */
export function buildStyles(fonts: EmbeddedFonts): string {
  return `
${buildFontFace(400, fonts.regular)}
${buildFontFace(600, fonts.semibold)}
@page {
  size: A4;
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-center { content: counter(page); font: 8pt Lexend, sans-serif; color: ${colors.secondaryText}; }
}
@page :first { @bottom-center { content: none; } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.5 Lexend, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
h1, h2, h3, b { font-weight: 600; }
.label { font-size: 8.5pt; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }

.cover { page-break-after: always; }
.hero {
  display: flex; flex-direction: column; align-items: center; justify-content: center;
  height: 390pt; padding: 28pt; border-radius: 18pt; text-align: center; color: ${brandColors.text};
  background: linear-gradient(135deg, ${brandColors.gradient.join(', ')});
}
.hero svg { width: 68pt; height: 68pt; margin-bottom: 18pt; }
.hero .label { font-size: 11pt; color: ${brandColors.accent}; }
.hero h1 { margin: 8pt 0 12pt; font-size: 34pt; line-height: 1.15; }
.hero .detail { font-size: 13pt; color: ${brandColors.secondaryText}; }
.totals { display: flex; margin: 18pt -6pt 24pt; }
.totals div { flex: 1; margin: 0 6pt; padding: 12pt; border-radius: 12pt; text-align: center; background: ${colors.background}; }
.totals b { display: block; font-size: 24pt; line-height: 1.2; color: ${colors.primary}; }
.cover h2 { margin-bottom: 8pt; color: ${colors.secondaryText}; }
.subject { display: flex; align-items: center; height: 24pt; }
.subject span { width: 90pt; }
.subject b { width: 36pt; text-align: right; }
.track { flex: 1; border-radius: 4pt; background: ${colors.track}; }
.track div { height: 7pt; min-width: 7pt; border-radius: 4pt; }

article.short, .photo { page-break-inside: avoid; }
article.long h2, article.long .metadata, article.long h3 { page-break-after: avoid; }
article h2 { padding: 18pt 0 5pt; border-bottom: 1.5pt solid ${colors.primary}; font-size: 17pt; color: ${colors.primary}; }
article:first-child h2 { padding-top: 0; }
.record { padding: 11pt 0; border-bottom: 0.5pt solid ${colors.border}; }
.record::after { content: ''; display: block; clear: both; }
.record .metadata { font-size: 8.5pt; color: ${colors.secondaryText}; }
.record h3 { margin: 1pt 0 3pt; font-size: 12pt; line-height: 1.3; }
.record .body { white-space: pre-wrap; orphans: 2; widows: 2; }
.photo { float: right; max-width: 120pt; max-height: 120pt; margin: 0 0 4pt 16pt; border-radius: 8pt; }
.missing {
  width: 120pt; height: 80pt; padding-top: 33pt; text-align: center; font-size: 8pt;
  color: ${colors.secondaryText}; background: ${colors.background};
}`;
}
