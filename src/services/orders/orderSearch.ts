import { splitSearchTerms } from '@constancia/domain';
import type { OrderIndex, OrderIndexEntry } from './orderIndex';

// A search term has no whitespace, so it cannot match across two orders.
const SEPARATOR = '\n';

/** The search texts as one string, because scanning separate ones is bound by cache misses. */
interface SearchCorpus {
  text: string;
  /** For each entry of the index, the offset in `text` at which the next one starts. */
  endOffsets: number[];
}

interface OrderSearch {
  /** Builds the corpus ahead of the first search. */
  prepareCorpus(): void;
  /** Returns the entries that contain every term of `search`, still sorted. */
  findMatches(search: string): OrderIndex;
}

function buildCorpus(orderIndex: OrderIndex): SearchCorpus {
  const texts = orderIndex.map(({ order }) => order.searchText);
  let offset = 0;
  return {
    text: texts.join(SEPARATOR),
    endOffsets: texts.map((text) => (offset += text.length + SEPARATOR.length)),
  };
}

export function createOrderSearch(orderIndex: OrderIndex): OrderSearch {
  let corpus: SearchCorpus | undefined;
  const prepareCorpus = (): SearchCorpus => (corpus ??= buildCorpus(orderIndex));

  function findMatches(search: string): OrderIndex {
    const terms = splitSearchTerms(search);
    if (terms.length === 0) return orderIndex;
    const { text, endOffsets } = prepareCorpus();
    const matchedTermCounts = new Uint16Array(orderIndex.length);
    const matches: OrderIndexEntry[] = [];
    for (const term of terms) {
      let position = 0;
      let offset = text.indexOf(term);
      while (offset !== -1) {
        while ((endOffsets[position] ?? Infinity) <= offset) position += 1;
        const entry = orderIndex[position];
        matchedTermCounts[position] = (matchedTermCounts[position] ?? 0) + 1;
        if (entry !== undefined && matchedTermCounts[position] === terms.length)
          matches.push(entry);
        offset = text.indexOf(term, endOffsets[position]);
      }
    }
    return matches;
  }

  return { prepareCorpus, findMatches };
}
