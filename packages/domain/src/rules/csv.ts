import Papa from 'papaparse';

export const MAX_EXPORT_ROW_COUNT = 5000;

export type CsvValue = string | number | null;

// Papa Parse's default pattern misses multi-line values. Numbers are never escaped.
const FORMULA_PREFIX = /^[\t\r\n]|^\s*[=+\-@]/;

/** Returns CSV with a byte order mark, without which Excel misreads accents. */
export function formatCsv(headers: string[], rows: CsvValue[][]): string {
  return `\uFEFF${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PREFIX })}`;
}
