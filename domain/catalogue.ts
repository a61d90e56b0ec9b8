import { readBarcode } from './barcodes';
import type { Perfume } from './contracts/catalogue';
import { oncePerName, oncePer } from './memo';
import { SearchIndex } from './search';
import { fold, latinDigits } from './text';

export type Scent = Pick<Perfume, 'family' | 'notesTop' | 'notesHeart' | 'notesBase'>;

export const SORT_ORDERS = ['name', 'cheapest', 'dearest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ShelfFilter {
  /** Any of these. */
  families: string[];
  /** All of these. */
  notes: string[];
  inStockOnly: boolean;
  sort: SortOrder;
}

export const NO_FILTER: ShelfFilter = { families: [], notes: [], inStockOnly: false, sort: 'name' };

export function notesOf({ notesTop, notesHeart, notesBase }: Scent): string[] {
  return notesTop.concat(notesHeart, notesBase);
}

/** Folds a note or family, each of which appears in many products. */
const keyOf = oncePerName(fold);

export const searchIndexOf = oncePer(
  (perfumes: readonly Perfume[]) =>
    new SearchIndex(perfumes, (it) => notesOf(it).concat(it.name, it.house, it.family)),
);

function commonestFirst(names: string[]): string[] {
  const tallies = new Map<string, { name: string; count: number }>();
  for (const name of names.filter(Boolean)) {
    const tally = tallies.get(keyOf(name));
    if (tally) tally.count += 1;
    else tallies.set(keyOf(name), { name, count: 1 });
  }
  return [...tallies.values()].sort((a, b) => b.count - a.count).map(({ name }) => name);
}

export const familiesIn = oncePer((perfumes: readonly Perfume[]) =>
  commonestFirst(perfumes.map((it) => it.family)),
);
export const notesIn = oncePer((perfumes: readonly Perfume[]) => commonestFirst(perfumes.flatMap(notesOf)));

/** `perfumes` come from the server in order of name. */
export function browse(
  perfumes: readonly Perfume[],
  query: string,
  filter: ShelfFilter,
  isAvailable: (perfume: Perfume) => boolean,
): Perfume[] {
  const families = filter.families.map(keyOf);
  const notes = filter.notes.map(keyOf);
  const found = (query.trim() ? searchIndexOf(perfumes).search(query) : perfumes).filter(
    (perfume) =>
      (families.length === 0 || families.includes(keyOf(perfume.family))) &&
      notes.every((note) => notesOf(perfume).some((own) => keyOf(own) === note)) &&
      (!filter.inStockOnly || isAvailable(perfume)),
  );
  if (filter.sort === 'name') return found;
  const direction = filter.sort === 'cheapest' ? 1 : -1;
  return found.sort((a, b) => direction * (Number(a.price) - Number(b.price)));
}

/** What staff type in Stock: words, a whole barcode in any of its forms, or a run of one's digits. */
export function findInStockroom(perfumes: readonly Perfume[], query: string): readonly Perfume[] {
  const digits = latinDigits(query).replace(/[\s-]/g, '');
  if (!/^\d{5,}$/.test(digits)) return query.trim() ? searchIndexOf(perfumes).search(query) : perfumes;
  const reading = readBarcode(digits);
  const forms = [digits, ...('codes' in reading ? reading.codes : [])];
  return perfumes.filter(({ barcode }) => forms.some((form) => barcode?.includes(form)));
}

/** The closest first. A shared family counts as two shared notes. */
export function similarTo(perfume: Perfume, candidates: readonly Perfume[]): Perfume[] {
  const notes = new Set(notesOf(perfume).map(keyOf));
  const closeness = (other: Perfume): number =>
    notesOf(other).filter((note) => notes.has(keyOf(note))).length +
    (other.family && keyOf(other.family) === keyOf(perfume.family) ? 2 : 0);
  return candidates
    .map((other) => ({ other, closeness: other.id === perfume.id ? 0 : closeness(other) }))
    .filter((it) => it.closeness > 0)
    .sort((a, b) => b.closeness - a.closeness)
    .map(({ other }) => other);
}
