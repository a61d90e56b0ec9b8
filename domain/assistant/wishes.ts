import type { Perfume } from '../contracts/catalogue';
import { type Budget, budgetIn } from './budget';
import { mentionsIn } from './mentions';
import { type Term, vocabularyOf } from './vocabulary';

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
  productIds: string[];
}

/** What a conversation asks for so far. */
export interface Wishes {
  /** In the order of mention. */
  wanted: Term[];
  unwanted: Term[];
  budget: Budget;
  /** Whether a named perfume stands for others like it, rather than for itself. */
  seeksAlternatives: boolean;
  /** The cards that the latest message is about, when it asks for nothing new. */
  discussedIds: string[];
}

const NO_WISHES: Wishes = {
  wanted: [],
  unwanted: [],
  budget: {},
  seeksAlternatives: false,
  discussedIds: [],
};

const STARTS_AFRESH =
  /\b(forget (that|it|those|all|everything)|never ?mind|scrap that|scratch that|start (over|again))\b/i;
const ADDS_ON = /^\W*(and|also|plus|with|but|(any|one|ones) with|which of)\b|\b(as well|too|also)\W*$/i;
const WANTS_CHEAPER =
  /\b(cheaper|less expensive|more affordable|lower price|too (expensive|pricey|dear)|costs? less)\b/i;
const WANTS_OTHERS = /\b(else|others?|another|more options|different)\b/i;
const COMPARES =
  /\b(like(?!\W*$)|similar|close|lines|alternative|dupe|reminds?|instead|replace\w*|version|vibes?|same)\b/i;
const WANTS_THE_SAME = /\b(similar|same|close to)\b/i;
const WANTS_A_CHANGE = /\b(something (completely |totally )?(different|new)|a change)\b/i;

function isScent({ suits, notes, families }: Term): boolean {
  return !suits || Boolean(notes ?? families);
}

function hear(earlier: Wishes, text: string, shown: Perfume[], catalogue: readonly Perfume[]): Wishes {
  const before = STARTS_AFRESH.test(text) ? NO_WISHES : earlier;
  const mentions = mentionsIn(text, vocabularyOf(catalogue));
  const wantsAChange = WANTS_A_CHANGE.test(text) && !WANTS_THE_SAME.test(text);
  const isLeftBehind = (term: Term): boolean => wantsAChange && Boolean(term.perfume ?? term.house);
  const unwanted = mentions
    .filter((it) => it.stance === 'unwanted' || isLeftBehind(it.term))
    .map((it) => it.term);
  const withStance = (stance: string): Term[] =>
    mentions.filter((it) => it.stance === stance && !unwanted.includes(it.term)).map((it) => it.term);
  // Habits are a guide only when nothing else is asked for.
  const asksOutright = withStance('wanted').some(isScent) || wantsAChange;
  const wanted = asksOutright ? withStance('wanted') : [...withStance('wanted'), ...withStance('background')];

  const cheapestShown = Math.min(...shown.map(({ price }) => Number(price)));
  const budget =
    budgetIn(text) ??
    (WANTS_CHEAPER.test(text) && shown.length > 0 ? { max: cheapestShown - 0.01 } : undefined);
  const namesAScent = wanted.some(isScent);
  const asksForMore = namesAScent || unwanted.length > 0 || budget || WANTS_OTHERS.test(text);
  const notIn = (terms: Term[]) => (term: Term) => !terms.some(({ name }) => name === term.name);

  return {
    wanted: [...wanted, ...(namesAScent && !ADDS_ON.test(text) ? [] : before.wanted)].filter(notIn(unwanted)),
    unwanted: [...unwanted, ...before.unwanted.filter(notIn(wanted))],
    budget: budget ?? before.budget,
    seeksAlternatives: namesAScent
      ? COMPARES.test(text) || WANTS_OTHERS.test(text)
      : before.seeksAlternatives,
    discussedIds: asksForMore ? [] : shown.map(({ id }) => id),
  };
}

/** New likes replace earlier ones, while dislikes and the budget stay until they are changed. */
export function wishesOf(turns: Turn[], catalogue: readonly Perfume[]): Wishes {
  let wishes = NO_WISHES;
  let shown: Perfume[] = [];
  for (const { role, text, productIds } of turns) {
    if (role === 'user') wishes = hear(wishes, text, shown, catalogue);
    else if (productIds.length > 0) {
      shown = productIds.flatMap((id) => catalogue.find((it) => it.id === id) ?? []);
    }
  }
  return wishes;
}
