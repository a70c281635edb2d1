export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WHITESPACE_RUNS = /\s+/g;
/** NUL and unpaired surrogates, which the server cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const EXCERPT_LEAD_LENGTH = 30;
const EXCERPT_LENGTH = 240;

/** Normalises multi-line text as the server does: NFC, LF line ends, trimmed. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(WHITESPACE_RUNS, ' ');
}

function removeCaseAndAccents(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

/** The form in which text is compared: lower case, no accents, single spaces. */
export function foldText(text: string): string {
  return removeCaseAndAccents(text).replace(WHITESPACE_RUNS, ' ').trim();
}

/** Splits single-spaced `text` around each occurrence of `foldedQuery`, keeping its accents. */
export function splitByMatches(text: string, foldedQuery: string): TextSegment[] {
  if (!foldedQuery) return [{ text, isMatch: false }];

  let foldedText = '';
  const sourceOffsets: number[] = [];
  for (let offset = 0; offset < text.length; offset++) {
    const character = text.charAt(offset);
    foldedText += character < '\x80' ? character.toLowerCase() : removeCaseAndAccents(character);
    while (sourceOffsets.length < foldedText.length) sourceOffsets.push(offset);
  }

  const segments: TextSegment[] = [];
  let previousEnd = 0;
  let index = foldedText.indexOf(foldedQuery);
  while (index !== -1) {
    const start = sourceOffsets[index] ?? text.length;
    const end = sourceOffsets[index + foldedQuery.length] ?? text.length;
    segments.push({ text: text.slice(previousEnd, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    previousEnd = end;
    index = foldedText.indexOf(foldedQuery, index + foldedQuery.length);
  }
  segments.push({ text: text.slice(previousEnd), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** A short single-line part of `text` that begins near the first match, for a list row. */
export function buildExcerpt(text: string, foldedQuery: string): string {
  const line = text.replace(WHITESPACE_RUNS, ' ');
  const matchIndex = foldedQuery ? removeCaseAndAccents(line).indexOf(foldedQuery) : -1;
  const start = line.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  if (start <= EXCERPT_LEAD_LENGTH) return line.slice(0, EXCERPT_LENGTH);
  return `…${line.slice(start, start + EXCERPT_LENGTH)}`;
}

export function getInitials(name: string, maxCount: 1 | 2): string {
  const words = name.trim().split(WHITESPACE_RUNS);
  const usedWords = maxCount === 2 && words.length > 1 ? [words[0], words.at(-1)] : [words[0]];
  return usedWords.map((word = '') => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}
