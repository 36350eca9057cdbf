import Papa from 'papaparse';

export const MAX_EXPORT_ROW_COUNT = 5000;

export type CsvValue = string | number | null;

// Papa Parse's default pattern misses multi-line values. The lookahead exempts the result of
// `formatSpreadsheetCode`, which is a string constant. Numbers are never escaped.
const FORMULA_PREFIX = /^[\t\r\n]|^(?!="\d[\d.,:/ Ee-]*"$)\s*[=+\-@]/;
const NUMERIC_CODE = /^\d[\d.,:/ Ee-]*$/;
// A spreadsheet shows a longer integer in scientific notation.
const SHORT_INTEGER = /^[1-9]\d{0,10}$/;

/** Returns `code` in a form that a spreadsheet does not convert to a number or a date. */
export function formatSpreadsheetCode(code: string): string {
  return NUMERIC_CODE.test(code) && !SHORT_INTEGER.test(code) ? `="${code}"` : code;
}

/** Returns CSV lines with formulae escaped, and no line break after the last. */
export function formatCsvRows(rows: CsvValue[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}

/** Returns CSV with a byte order mark, without which Excel misreads accents. */
export function formatCsv(headers: string[], rows: CsvValue[][]): string {
  return `\uFEFF${formatCsvRows([headers, ...rows])}`;
}
