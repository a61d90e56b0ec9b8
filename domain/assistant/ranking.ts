import { notesOf } from '../catalogue';
import type { Perfume } from '../contracts/catalogue';
import { oncePer, oncePerName } from '../memo';
import { phraseOf, type Term } from './vocabulary';
import type { Wishes } from './wishes';

/** Each tier outweighs all those below it together. */
const POINTS = {
  discussed: 100_000,
  ruledOut: -10_000,
  note: 1200,
  family: 1000,
  house: 1000,
  likeness: 60,
  hint: 5,
};

/** Each text has a space at both ends, so that whole words can be found with `includes`. */
const profileOf = oncePer((perfume: Perfume) => ({
  name: ` ${phraseOf(perfume.name)} `,
  family: ` ${phraseOf(perfume.family)} `,
  notes: `| ${notesOf(perfume).map(phraseOf).join(' | ')} |`,
}));

const likenessOf = oncePer(({ family, notes }: NonNullable<Term['perfume']>) => ({
  family: phraseOf(family),
  notes: notes.map(phraseOf),
}));

const spaced = oncePerName((phrase) => ` ${phrase} `);

function has(text: string, phrase: string): boolean {
  return text.includes(spaced(phrase));
}

function hasAny(text: string, phrases: string[] | undefined): boolean {
  return phrases?.some((phrase) => has(text, phrase)) ?? false;
}

/** Whether a product has this note, belongs to this family or house, or is this perfume. */
export function answersTo(perfume: Perfume, term: Term): boolean {
  const { name, family, notes } = profileOf(perfume);
  if (term.perfume) return name === ` ${term.name} `;
  return hasAny(notes, term.notes) || hasAny(family, term.families) || term.house === perfume.house;
}

export function isRuledOut(
  perfume: Perfume,
  { wanted, unwanted, budget, seeksAlternatives }: Wishes,
): boolean {
  const price = Number(perfume.price);
  return (
    price > (budget.max ?? Infinity) ||
    price < (budget.min ?? 0) ||
    unwanted.some((term) => answersTo(perfume, term)) ||
    (seeksAlternatives && wanted.some((term) => term.perfume && answersTo(perfume, term)))
  );
}

function hintsOf(perfume: Perfume, { suits, typicalNotes = [] }: Term): number {
  const { family, notes } = profileOf(perfume);
  return Number(hasAny(family, suits)) + typicalNotes.filter((note) => has(notes, note)).length;
}

/** A perfume's earlier notes say more about it than its later ones. */
function closenessTo(perfume: Perfume, model: NonNullable<Term['perfume']>): number {
  const own = profileOf(perfume);
  const { family, notes } = likenessOf(model);
  const shared = notes.reduce(
    (total, note, index) => total + (has(own.notes, note) ? 1 / (1 + index / 4) : 0),
    0,
  );
  return shared + (has(own.family, family) ? 0.5 : 0);
}

export function relevanceOf(perfume: Perfume, wishes: Wishes): number {
  const { wanted, unwanted, discussedIds, seeksAlternatives } = wishes;
  const { family, notes } = profileOf(perfume);
  if (discussedIds.includes(perfume.id)) return POINTS.discussed - discussedIds.indexOf(perfume.id);
  if (!seeksAlternatives && wanted.some((term) => term.perfume && answersTo(perfume, term))) {
    return POINTS.discussed;
  }

  let points = isRuledOut(perfume, wishes) ? POINTS.ruledOut : 0;
  if (wanted.some((term) => hasAny(notes, term.notes))) points += POINTS.note;
  if (wanted.some((term) => hasAny(family, term.families))) points += POINTS.family;
  if (wanted.some((term) => term.house === perfume.house)) points += POINTS.house;
  wanted.forEach((term, index) => {
    // What is named first matters most, and orange itself more than orange blossom.
    const isExact = !term.notes || term.notes.some((note) => notes.includes(`| ${note} |`));
    if (term.perfume) points += POINTS.likeness * closenessTo(perfume, term.perfume);
    else if (answersTo(perfume, term)) points += ((isExact ? 4 : 3) * POINTS.likeness) / (index + 1);
    points += POINTS.hint * hintsOf(perfume, term);
  });
  return unwanted.reduce((total, term) => total - POINTS.hint * hintsOf(perfume, term), points);
}

export function mostRelevantFirst(perfumes: readonly Perfume[], wishes: Wishes): Perfume[] {
  return perfumes
    .map((perfume) => ({ perfume, relevance: relevanceOf(perfume, wishes) }))
    .sort((a, b) => b.relevance - a.relevance)
    .map(({ perfume }) => perfume);
}

/**
 * The most relevant products, and then a spread of the others.
 * A model reads a message better than these rules do, and needs something to offer where they have misread it.
 */
export function shortlist(perfumes: readonly Perfume[], wishes: Wishes, size: number): Perfume[] {
  const ranked = mostRelevantFirst(perfumes, wishes);
  if (ranked.length <= size) return ranked;
  const spreadSize = Math.floor(size / 4);
  const others = ranked.splice(size - spreadSize).filter((perfume) => !isRuledOut(perfume, wishes));
  const step = Math.max(Math.floor(others.length / spreadSize), 1);
  return ranked.concat(others.filter((_perfume, index) => index % step === 0).slice(0, spreadSize));
}
