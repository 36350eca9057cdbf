import { buildCodePattern, parseSearch, SEARCH_RANKS, type SearchQuery } from './search-query';

export interface SearchRecord {
  /** The result of `buildOrderSearchText`. */
  searchText: string;
  receiptNumber: string;
  address: string;
  /** Values that match only when typed whole, such as the QR value. */
  codes: readonly (string | null)[];
}

function matchesInOrder(text: string, patterns: RegExp[]): boolean {
  let offset = 0;
  return patterns.every((pattern) => {
    pattern.lastIndex = offset;
    const isMatch = pattern.test(text);
    offset = pattern.lastIndex;
    return isMatch;
  });
}

/** Returns a function that gives a record's rank, or null when it does not match `query`. */
function createRanker(query: SearchQuery): (record: SearchRecord) => number | null {
  const terms = query.terms.map(({ textPattern, receiptPattern }) => ({
    text: new RegExp(textPattern),
    receipt: receiptPattern === null ? null : new RegExp(receiptPattern, 'i'),
  }));
  const orderedPatterns = query.terms.map(({ textPattern }) => new RegExp(textPattern, 'g'));
  const codePattern = query.compactCode === '' ? '(?!)' : buildCodePattern(query.compactCode);
  const exactReceiptPattern = new RegExp(`^[^a-z0-9]*${codePattern}$`, 'i');
  const receiptSuffixPattern = new RegExp(`${codePattern}$`, 'i');
  const phrasePattern = new RegExp(query.phrasePattern);
  const exactPattern = new RegExp(query.exactPattern);

  return ({ searchText, receiptNumber, address, codes }) => {
    if (codes.includes(query.code) || exactReceiptPattern.test(receiptNumber))
      return SEARCH_RANKS.exactCode;
    const isMatch =
      terms.length > 0 &&
      terms.every(({ text, receipt }) => text.test(searchText) || receipt?.test(receiptNumber));
    if (!isMatch) return null;
    if (exactPattern.test(searchText.slice(-address.normalize('NFC').length)))
      return SEARCH_RANKS.exactAddress;
    if (phrasePattern.test(searchText) || receiptSuffixPattern.test(receiptNumber))
      return SEARCH_RANKS.phrase;
    return matchesInOrder(searchText, orderedPatterns)
      ? SEARCH_RANKS.orderedTerms
      : SEARCH_RANKS.unorderedTerms;
  };
}

/** Returns the items that match `search`, by rank. Items of one rank keep their order. */
export function rankSearchMatches<Item>(
  items: readonly Item[],
  search: string,
  getRecord: (item: Item) => SearchRecord,
): readonly Item[] {
  const query = parseSearch(search);
  if (!query) return items;
  const getRank = createRanker(query);
  const itemsByRank = Object.values(SEARCH_RANKS).map((): Item[] => []);
  for (const item of items) {
    const rank = getRank(getRecord(item));
    if (rank !== null) itemsByRank[rank]?.push(item);
  }
  return itemsByRank.flat();
}
