import type { TFunction } from 'i18next';
import { lightColors } from '../../config/colors';
import { LOGO_PATHS } from '../../config/logo';
import type { Language } from '../../generated/api';
import { formatDate } from '../dateFormats';
import type { StoredRecord } from '../entities';
import { startsMonth, type Book } from './book';
import { buildStyles, type EmbeddedFonts } from './styles';

const LOGO_ELEMENTS = LOGO_PATHS.map(({ fill, d }) => `<path fill="${fill}" d="${d}"/>`);
const LOGO = `<svg viewBox="0 0 100 100">${LOGO_ELEMENTS.join('')}</svg>`;

/** The document can run no script and load nothing. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

const CHARACTERS_PER_LINE = 90;
/** A longer record may span two pages: kept whole, it could leave half a page blank. */
const MAX_UNBROKEN_LINE_COUNT = 15;

export interface DocumentResources {
  t: TFunction;
  language: Language;
  fonts: EmbeddedFonts;
  /** JPEG files in Base64, by `photoPath`. A photo without one gets a placeholder. */
  thumbnails: Map<string, string>;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.floor(line.length / CHARACTERS_PER_LINE) + 1, 0);
}

export function buildBookHtml(book: Book, resources: DocumentResources): string {
  const { t, language, fonts } = resources;
  const articles = book.records.map((record, index) => {
    const heading = startsMonth(book.records, index)
      ? `<h2>${formatDate(record.date, 'monthYear', language)}</h2>`
      : '';
    const className = estimateLineCount(record.body) > MAX_UNBROKEN_LINE_COUNT ? 'long' : 'short';
    // A heading shares a block with its first record, so that it never ends a page.
    return `<article class="${className}">${heading}${renderRecord(record, resources)}</article>`;
  });
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${t('pdfExport.document.title')} · ${escapeHtml(book.child.name)}</title>
<style>${buildStyles(fonts)}</style>
</head>
<body>${renderCover(book, resources)}<main>${articles.join('\n')}</main></body>
</html>`;
}

function renderCover(book: Book, { t, language }: DocumentResources): string {
  const { child, range, records, taughtDayCount, subjectCounts, partNumber, partCount } = book;
  const period = [range.startDate, range.endDate]
    .map((date) => formatDate(date, 'longDate', language))
    .join(' – ');
  const part = partCount > 1 && t('pdfExport.part', { number: partNumber, total: partCount });
  const details = [t(`stages.${child.stage}`), period, part].filter(Boolean);
  const totals = [
    { count: taughtDayCount, key: 'records.summary.taughtDays' },
    { count: records.length, key: 'records.summary.records' },
    { count: subjectCounts.length, key: 'pdfExport.document.subjects' },
  ] as const;
  const maxCount = subjectCounts[0]?.count ?? 1;
  const bars = subjectCounts.map(({ subject, count }) => {
    const style = `width: ${(100 * count) / maxCount}%; background: ${lightColors.tones[subject].foreground}`;
    const bar = `<div class="track"><div style="${style}"></div></div>`;
    return `<div class="subject"><span>${t(`subjects.${subject}`)}</span>${bar}<b>${count}</b></div>`;
  });

  return `<section class="cover">
<div class="hero">
${LOGO}
<p class="label">${t('pdfExport.document.title')}</p>
<h1>${escapeHtml(child.name)}</h1>
${details.map((detail) => `<p class="detail">${detail}</p>`).join('')}
</div>
<div class="totals">
${totals.map(({ count, key }) => `<div><b>${count}</b> ${t(key, { count })}</div>`).join('')}
</div>
<h2 class="label">${t('pdfExport.document.bySubject')}</h2>
${bars.join('\n')}
</section>`;
}

function renderRecord(record: StoredRecord, resources: DocumentResources): string {
  const { t, language } = resources;
  const date = formatDate(record.date, 'weekdayDayMonth', language);
  const color = lightColors.tones[record.subject].foreground;
  return `<div class="record">${renderPhoto(record.photoPath, resources)}
<p class="metadata">${date} · <b style="color: ${color}">${t(`subjects.${record.subject}`)}</b></p>
<h3>${escapeHtml(record.title)}</h3>
<p class="body">${escapeHtml(record.body)}</p>
</div>`;
}

function renderPhoto(photoPath: string | null, { t, thumbnails }: DocumentResources): string {
  if (photoPath === null) return '';
  const base64 = thumbnails.get(photoPath);
  if (!base64) return `<div class="photo missing">${t('pdfExport.document.missingPhoto')}</div>`;
  return `<img class="photo" alt="" src="data:image/jpeg;base64,${base64}">`;
}
