import { distance } from 'fastest-levenshtein';
import { oncePerName } from './memo';
import { wordsOf } from './text';

const SHORTEST_WORD_WITH_A_SLIP = 4;

/** One letter wrong, missing or extra, or two neighbours swapped. */
export function isSlipOf(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  const edits = distance(typed, word);
  if (edits !== 2) return edits <= 1;
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return `${typed.slice(0, at)}${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}` === word;
}

/** Finds items by the beginnings of their words, ignoring case and accents. */
export class SearchIndex<Item> {
  private readonly positionsOf = new Map<string, number[]>();

  constructor(
    private readonly items: readonly Item[],
    textsOf: (item: Item) => string[],
  ) {
    // Notes and houses repeat thousands of times, so each text is split once.
    const listsOf = oncePerName((text) => wordsOf(text).map((word) => this.listFor(word)));
    items.forEach((item, position) => {
      for (const text of textsOf(item)) {
        for (const list of listsOf(text)) list.push(position);
      }
    });
  }

  /** Every word must match. A word that matches nothing is forgiven one slip. Items keep their order. */
  search(query: string): readonly Item[] {
    const typedWords = wordsOf(query);
    if (typedWords.length === 0) return this.items;

    const wordsMatched = new Uint16Array(this.items.length);
    typedWords.forEach((typed, index) => {
      for (const position of this.wordsLike(typed).flatMap((word) => this.listFor(word))) {
        if (wordsMatched[position] === index) wordsMatched[position] = index + 1;
      }
    });
    return this.items.filter((_item, position) => wordsMatched[position] === typedWords.length);
  }

  private listFor(word: string): number[] {
    let list = this.positionsOf.get(word);
    if (!list) this.positionsOf.set(word, (list = []));
    return list;
  }

  private wordsLike(typed: string): string[] {
    const words = [...this.positionsOf.keys()];
    const isLong = typed.length >= SHORTEST_WORD_WITH_A_SLIP;
    const exact = words.filter((word) => (isLong ? word.includes(typed) : word.startsWith(typed)));
    if (exact.length > 0 || !isLong || /\d/.test(typed)) return exact;
    return words.filter((word) =>
      [0, 1, -1].some((extra) => isSlipOf(typed, word.slice(0, typed.length + extra))),
    );
  }
}
