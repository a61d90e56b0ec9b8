import { fold, latinDigits } from '../text';

export interface Budget {
  min?: number;
  max?: number;
}

const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TENS = 'ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBER_WORD = `(?:${[...TENS, ...UNITS, 'hundred'].join('|')})\\b`;
const NUMBER_IN_WORDS = new RegExp(
  `\\b(?:a (?=hundred))?${NUMBER_WORD}(?:(?:[ -]|(?<=hundred) and )${NUMBER_WORD})*`,
  'g',
);

const MONEY = '[$€£¥₹]|(?:dollars?|bucks|euros?|pounds?|quid|usd|eur|gbp|aed|dirhams?|rupees?|kr)\\b';
const NOT_MONEY =
  '(?! ?(?:ml|oz|years?|yrs?|yo|degrees?|hours?|hrs?|min|minutes|days?|sprays?|notes|s|th)\\b| ?[%°])';
const AMOUNT = `(?:(?:${MONEY}) ?)?(\\d{2,}(?:\\.\\d+)?)(?!\\d)${NOT_MONEY}(?: ?(?:${MONEY}))?`;

const NEGATED = "(?:no|not|nothing|never|without|\\w+n'?t)\\b[^.,;!?\\d]{0,30}?";
const ABOVE =
  '(?:over|above|more than|past|beyond|exceed|pricier than|dearer than|more expensive than|higher than)';
const BELOW =
  '(?:under|below|less than|lower than|cheaper than|up to|upto|at most|within|sub|max|maximum|limit|cap|capped|ceiling|budget|afford|spend|get for|(?:can|only) do|south of|stretch to|go to|around|roughly)';

const RANGE = new RegExp(`(?:between ${AMOUNT} and ${AMOUNT})|(?:${AMOUNT} ?(?:-|–|to) ?${AMOUNT})`);
const AT_LEAST = new RegExp(`\\b(?:${ABOVE}|at least|minimum|upwards of) ${AMOUNT}`);
const AT_MOST = [
  `\\b${NEGATED}${ABOVE} ${AMOUNT}`,
  `(?:\\b${BELOW}\\b|<)(?:(?!${ABOVE}|at least)[^.!?\\d]){0,16}?${AMOUNT}`,
  `${AMOUNT},? (?:is (?:my|the) )?(?:max|maximum|tops|limit|ceiling|cap|budget|at (?:the )?(?:very )?most|to spend|total|is as (?:high|far|much)|or less|or under|or below|and under)\\b`,
].map((pattern) => new RegExp(pattern));
const ANY_SUM = new RegExp(`(?:${MONEY}) ?(\\d+(?:\\.\\d+)?)|(\\d+(?:\\.\\d+)?) ?(?:${MONEY})`);

function valueOfWords(words: string): string {
  const add = (total: number, word: string): number => {
    if (word === 'hundred') return (total || 1) * 100;
    const tens = 10 * (TENS.indexOf(word) + 1);
    // "One fifty" is 150.
    return (tens && total < 10 ? total * 100 : total) + tens + UNITS.indexOf(word) + 1;
  };
  return String(words.split(/[ -]/).reduce(add, 0));
}

/** Finds a price limit, and takes no age, size or temperature for one. */
export function budgetIn(message: string): Budget | undefined {
  const text = fold(latinDigits(message))
    .replace(/’/g, "'")
    .replace(NUMBER_IN_WORDS, valueOfWords)
    .replace(/(\d),(\d{3})\b/g, '$1$2');
  const amountsOf = (pattern: RegExp): number[] =>
    pattern.exec(text)?.slice(1).filter(Boolean).map(Number) ?? [];

  const [from, to] = amountsOf(RANGE);
  if (from && to && from < to) return { min: from, max: to };
  const [max] = AT_MOST.flatMap(amountsOf);
  if (max) return { max };
  const [min] = amountsOf(AT_LEAST);
  if (min) return { min };
  const [sum] = amountsOf(ANY_SUM);
  return sum ? { max: sum } : undefined;
}
