import { familiesIn, notesIn } from '../catalogue';
import type { Perfume } from '../contracts/catalogue';
import { oncePer } from '../memo';
import { isSlipOf } from '../search';
import { wordsOf } from '../text';
import { FAMILIES, KNOWN_PERFUMES, LOOK_ALIKES, MOODS, NOTE_SYNONYMS } from './scentWords';

/** What a word or phrase of a message stands for. "Leather" is both a note and a family. */
export interface Term {
  name: string;
  notes?: string[];
  families?: string[];
  typicalNotes?: string[];
  suits?: string[];
  house?: string;
  /** A perfume, whether or not the store sells it. */
  perfume?: { family: string; notes: string[] };
}

const LONGEST_PHRASE = 6;
const SHORTEST_MISSPELLING = 5;
const ENDINGS = /(s|es|ies|y|ey|ish|ic|er|ier|ness)$/;
const EVERYDAY_WORDS = new Set(wordsOf(LOOK_ALIKES));

/** The form in which names are compared here: "Terre d'Hermès" is "terre dhermes". */
export function phraseOf(text: string): string {
  return wordsOf(text.replace(/['’]/g, '').replace(/&/g, ' and ')).join(' ');
}

function listOf(text: string = ''): string[] {
  return text.split(', ').filter(Boolean);
}

function stemsOf(phrase: string): string[] {
  const stem = phrase.replace(ENDINGS, '');
  return stem.length < 3 ? [] : [phrase.replace(/s$/, ''), stem, `${stem}e`, `${stem}y`, `${phrase}s`];
}

export class Vocabulary {
  private readonly scents = new Map<string, Term>();
  private readonly names = new Map<string, Term>();

  constructor(catalogue: readonly Perfume[]) {
    for (const [words, suits] of Object.entries(MOODS)) this.define(listOf(words), { suits: listOf(suits) });
    const everyNote = [
      ...Object.values(FAMILIES).flatMap(({ notes }) => listOf(notes)),
      ...notesIn(catalogue),
    ];
    for (const notes of [...everyNote.map((note) => [phraseOf(note)]), ...NOTE_SYNONYMS.map(listOf)]) {
      this.define(notes, { notes });
    }
    for (const family of familiesIn(catalogue).map(phraseOf)) this.define([family], { families: [family] });
    for (const [family, { words, names, notes }] of Object.entries(FAMILIES)) {
      const families = [family, ...listOf(names)];
      this.define([...families, ...listOf(words)], { families, typicalNotes: listOf(notes) });
    }
    for (const [name, profile] of Object.entries(KNOWN_PERFUMES)) {
      const [family = '', notes] = profile.split(': ');
      this.define([name], { perfume: { family, notes: listOf(notes) } });
    }
    for (const { name, house, family, notesTop, notesHeart, notesBase } of catalogue) {
      const perfume = { family, notes: [...notesHeart, ...notesBase, ...notesTop] };
      this.names.set(phraseOf(house), { name: phraseOf(house), house });
      this.names.set(phraseOf(name), { name: phraseOf(name), perfume });
    }
  }

  /** The longest term at the start of these words, and how many of them it takes. */
  termAtStartOf(words: string[]): { term: Term; length: number } | undefined {
    for (let length = Math.min(words.length, LONGEST_PHRASE); length > 0; length--) {
      const term = this.lookUp(words.slice(0, length).join(' '));
      if (term) return { term, length };
    }
    return undefined;
  }

  private define(phrases: string[], meaning: Omit<Term, 'name'>): void {
    for (const phrase of phrases) {
      this.scents.set(phrase, { ...this.scents.get(phrase), ...meaning, name: phrases[0] ?? phrase });
    }
  }

  private lookUp(phrase: string): Term | undefined {
    const exact = this.scents.get(phrase) ?? this.names.get(phrase);
    if (exact || EVERYDAY_WORDS.has(phrase)) return exact;

    const isMisspeltAs = (known: string): boolean => known[0] === phrase[0] && isSlipOf(phrase, known);
    const meant =
      stemsOf(phrase).find((stem) => this.scents.has(stem)) ??
      (phrase.length >= SHORTEST_MISSPELLING ? [...this.scents.keys()].find(isMisspeltAs) : undefined);
    return meant === undefined ? undefined : this.scents.get(meant);
  }
}

export const vocabularyOf = oncePer((catalogue: readonly Perfume[]) => new Vocabulary(catalogue));
