import { canonicalizeCode } from './receipt-code';
import { foldCaseAndAccents } from './search-text';

/** Matches sort by rank, lowest first. */
export const SEARCH_RANKS = {
  exactCode: 0,
  exactAddress: 1,
  phrase: 2,
  orderedTerms: 3,
  unorderedTerms: 4,
} as const;

// Only a QR value is longer, and that is compared whole.
const MAX_TEXT_LENGTH = 250;
const MIN_RECEIPT_SUFFIX_LENGTH = 3;

// Every pattern has the same meaning in JavaScript and in PostgreSQL.
const PUNCTUATION = String.raw`!-/:-@\u005b-\u0060{-\u009f\u00a1-\u00bf\u2010-\u206f`;
const SEPARATORS = String.raw`\u0001-\u0020\u00a0${PUNCTUATION}`;
const OPTIONAL_PUNCTUATION = `[${PUNCTUATION}]*`;
const OPTIONAL_SEPARATORS = `[${SEPARATORS}]*`;
const WORD_START = `(?<![^${SEPARATORS}])`;
const WORD_END = `(?![^${SEPARATORS}])`;
const SEPARATOR_PATTERN = new RegExp(`[${SEPARATORS}]+`);

/** The patterns of one typed term, of which a record must match either. */
export interface SearchTerm {
  /** `compactText` of the term. That of a matching record's search text contains it. */
  compactValue: string;
  textPattern: string;
  /** Applies to the receipt number, ignoring case. Null when the term is too short to identify one. */
  receiptPattern: string | null;
}

/** A search as regular expressions over `buildOrderSearchText`, for the phone and the server. */
export interface SearchQuery {
  /** Compared with QR values, account numbers and customer ids. */
  code: string;
  /** Compared with `compactText` of the receipt number, unless it is empty. */
  compactCode: string;
  terms: SearchTerm[];
  /** Matches the typed words, whole and adjacent. */
  phrasePattern: string;
  /** Matches a text that has the typed words and no others. */
  exactPattern: string;
}

/** Keeps only ASCII letters and digits, in lower case. */
function compactText(text: string): string {
  return text.replace(/[^A-Za-z0-9]/g, '').toLowerCase();
}

const splitWords = (text: string): string[] => text.split(SEPARATOR_PATTERN).filter(Boolean);
const isSingleCharacter = (word = ''): boolean => word.length === 1;

function buildWordsPattern(words: string[]): string {
  return words
    .flatMap((word) => word.split(/(?<=\D)(?=\d)/))
    .map((part) => [...part].join(OPTIONAL_PUNCTUATION))
    .join(OPTIONAL_SEPARATORS);
}

/** Matches a text whose `compactText` contains `compactValue`, when case is ignored. */
export function buildCodePattern(compactValue: string): string {
  return [...compactValue, ''].join('[^a-z0-9]*');
}

function buildReceiptPattern(compactValue: string): string | null {
  const isNumber = /^\d+$/.test(compactValue);
  if (compactValue.length < (isNumber ? MIN_RECEIPT_SUFFIX_LENGTH : 2)) return null;
  const pattern = buildCodePattern(compactValue);
  if (!isNumber) return pattern;
  // Inside the receipt number, digits must be adjacent: "1004" would match every "S001-004…".
  return compactValue.length === MIN_RECEIPT_SUFFIX_LENGTH
    ? `${pattern}$`
    : `^${pattern}|${compactValue}|${pattern}$`;
}

/** A number or a single letter matches a whole word; other text matches any part of one. */
function buildTerm(words: string[]): SearchTerm {
  const text = words.join('');
  const start = /^\d/.test(text) || isSingleCharacter(words[0]) ? WORD_START : '';
  const end = /\d$/.test(text) || isSingleCharacter(words.at(-1)) ? WORD_END : '';
  return {
    compactValue: compactText(text),
    textPattern: start + buildWordsPattern(words) + end,
    receiptPattern: buildReceiptPattern(compactText(text)),
  };
}

/** Returns null for a blank `search`, which every record matches. */
export function parseSearch(search = ''): SearchQuery | null {
  const code = canonicalizeCode(search);
  if (code === '') return null;
  const text = foldCaseAndAccents([...search].slice(0, MAX_TEXT_LENGTH).join(''));
  const phrase = buildWordsPattern(splitWords(text));
  return {
    code,
    compactCode: compactText(text),
    terms: text
      .split(/[\s,;]+/)
      .map(splitWords)
      .filter((words) => words.length > 0)
      .map(buildTerm),
    phrasePattern: WORD_START + phrase + WORD_END,
    exactPattern: `^${OPTIONAL_SEPARATORS}${phrase}${OPTIONAL_SEPARATORS}$`,
  };
}
