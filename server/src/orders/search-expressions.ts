import { SEARCH_RANKS, type SearchQuery } from '@constancia/domain';
import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The SQL form of `SearchRecord`. */
export interface SearchColumns {
  searchText: SQLWrapper;
  receiptNumber: SQLWrapper;
  address: SQLWrapper;
}

/** The SQL form of `compactText`. Two indexes of `orders` have this expression. */
export function buildCompactText(text: SQLWrapper): SQL<string> {
  return sql`lower(regexp_replace(${text}, '[^A-Za-z0-9]', '', 'g'))`;
}

export function buildExactReceiptCondition(query: SearchQuery, receiptNumber: SQLWrapper): SQL {
  return sql`${buildCompactText(receiptNumber)} = ${query.compactCode || null}`;
}

/** True when every term of `query` matches, as in `rankSearchMatches`. */
export function buildTermsCondition(query: SearchQuery, columns: SearchColumns): SQL {
  const conditions = query.terms.map(({ compactValue, textPattern, receiptPattern }) => {
    const isMatch = or(
      sql`${columns.searchText} ~ ${textPattern}`,
      receiptPattern === null ? undefined : sql`${columns.receiptNumber} ~* ${receiptPattern}`,
    );
    // LIKE rejects most rows at a fraction of a regular expression's cost.
    return sql`case when ${columns.searchText} like ${`%${[...compactValue].join('%')}%`}
      then ${isMatch} else false end`;
  });
  return and(...conditions) ?? sql`false`;
}

/** The rank that `rankSearchMatches` gives a matching row. */
export function buildSearchRank(
  query: SearchQuery,
  { searchText, receiptNumber, address }: SearchColumns,
  isExactCode: SQLWrapper,
): SQL<number> {
  const orderedPattern = query.terms.map(({ textPattern }) => textPattern).join('.*');
  const receiptSuffix = query.compactCode ? `%${query.compactCode}` : null;
  return sql`(case
    when ${isExactCode} then ${SEARCH_RANKS.exactCode}
    when ${searchText} ~ ${query.phrasePattern} then case
      when right(${searchText}, length(normalize(${address}, NFC))) ~ ${query.exactPattern}
      then ${SEARCH_RANKS.exactAddress} else ${SEARCH_RANKS.phrase} end
    when ${buildCompactText(receiptNumber)} like ${receiptSuffix} then ${SEARCH_RANKS.phrase}
    when ${searchText} ~ ${orderedPattern} then ${SEARCH_RANKS.orderedTerms}
    else ${SEARCH_RANKS.unorderedTerms} end)::int`;
}
