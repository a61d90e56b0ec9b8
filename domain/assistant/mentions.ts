import { phraseOf, type Term, type Vocabulary } from './vocabulary';

/** `background` is what the shopper says of their habits, as against what they ask for. */
export type Stance = 'wanted' | 'unwanted' | 'background';

export interface Mention {
  term: Term;
  stance: Stance;
}

function anyOf(phrases: string): string {
  return `\\b(?:${phrases.trim().split(/,\s+/).join('|')})\\b`;
}

// These patterns read a sentence's outline, in which each known term is replaced by "#".
const TERM = '#';

const REJECTS = anyOf(`
  no, not, non, nothing, none, never, without, neither, nor, minus, except, exclud\\w+, sans, zero, less, hold the,
  (?:do|does|did|is|are|ca|wo|would|should|must)nt, cannot, hates?, hated, dislikes?, detests?, loathes?, despises?,
  avoid\\w*, skip\\w*, ditch, drop, lose the, lacks?, bans?, banned, leav\\w+ out, rule out, steer clear, away from, free of,
  free from, allerg\\w+ to, sensitive to, (?:sick|tired|bored|enough) of, fed up, done with, gone off, complain\\w*,
  (?:any|every)thing but, (?:other|rather) than, instead of, (?:apart|aside|different|change|break) from, besides, too`);

const ASKS = anyOf(`
  but, though, however, yet, so, just, only, instead, maybe, preferably, ideally, (?:some|any)thing, show, give, find, need,
  prefers?, looking for, after, how about, what, wat, which, got, recommend, suggest, do (?:you|u), more, lots of, plenty of,
  loves?, adores?, likes?, wants?, enjoys?, into, with, has, have, fan of, rather`);

/** Even straight after a rejection, these begin a new thought. */
const TURNS = /^(but|though|however|yet|instead|do you|do u|how about)$/;

const HARMLESS = anyOf(`
  not (?:sure|fussy|picky|only|just), no (?:idea|clue|budget|limit|matter), dont (?:know|mind|care), why not, wouldnt mind,
  (?:cant|cannot|never) (?:get enough of|get enough|resist|find|decide|live without|go wrong), never (?:tried|worn|had),
  (?:no|not|nothing) (?:more than|over|above)(?= \\d), less than, or less, (?:not|nothing) (?:too )?(?:expensive|pricey|fancy)`);

const HABITS = anyOf(
  'normally, usually, typically, used to, been wearing, already (?:have|has|own|owns|got)',
);

const CUES = new RegExp(`(${HARMLESS})|(${REJECTS})|(${HABITS})|(${TERM})|${ASKS}|,`, 'g');

const LIST = `${TERM}(?:(?: ,| and| or| the)+ ${TERM}| ${TERM})*`;
const SCENT_NOUN = '(?: (?:scents?|perfumes?|fragrances?|ones|notes?|stuff|things|smells?))?';
const REJECTED_AFTERWARDS = new RegExp(
  `${TERM} free\\b(?! of| from)|${LIST}${SCENT_NOUN} (?:(?:is|are|both|all|really|just|always|definitely|a|big|hard|way|far) )*` +
    anyOf(`
      out(?! of| there), off limits, off the table, no go, no no, no(?= ,|$), deal ?breakers?, banned, allerg(?:y|ies), too much,
      not (?:for|my|her|his|an option|welcome|allowed), (?:is|are)nt (?:for|my|her|his), awful, horrible, gross,
      (?:gives?|makes?) (?:\\w+ ){1,3}(?:headaches?|migraines?|sneeze|sick|ill|nauseous|queasy|itch|gag),
      (?:bothers?|triggers?|irritates?), (?:doesnt|dont|does not) (?:work|suit|agree)`),
  'g',
);
/** After a comma, a list goes on only if nothing but terms follow. */
const LIST_GOES_ON = new RegExp(
  `^(?: (?:and|or|nor|any|either))* ${TERM}(?: ,? ?${TERM})*(?: ,)? (?:and|or|nor) ${TERM}|^ (?:or|nor|and) ${TERM}(?: ,|$)|^ ${TERM} , ${TERM}`,
);

function outline(sentence: string, vocabulary: Vocabulary): { shape: string; terms: Term[] } {
  const terms: Term[] = [];
  const clauses = sentence.split(/[,:()]| [-–—] /).map((clause) => {
    const words = phraseOf(clause).split(' ');
    for (let at = 0; at < words.length; at++) {
      const match = vocabulary.termAtStartOf(words.slice(at));
      if (!match) continue;
      terms.push(match.term);
      words.splice(at, match.length, TERM);
    }
    return words.join(' ');
  });
  return { shape: clauses.join(' , '), terms };
}

/** Whether a comma or an asking word ends the rejection or habit before it. */
function beginsNewThought(shape: string, index: number, cue: string, awaitsObject: boolean): boolean {
  if (cue === ',') return !LIST_GOES_ON.test(shape.slice(index + 1));
  const followsOr = /\bn?or $/.test(shape.slice(0, index));
  return TURNS.test(cue) || !(awaitsObject || followsOr);
}

function stancesIn(shape: string, terms: Term[]): Stance[] {
  const rejectedSpans = [...shape.matchAll(REJECTED_AFTERWARDS)].map(({ index, 0: text }) => [
    index,
    index + text.length,
  ]);
  const stances: Stance[] = [];
  let stance = 'wanted' as Stance;
  // In "don't want anything with oud", the asking words belong to the rejection, which has no object yet.
  let awaitsObject = false;

  for (const { 0: cue, 1: harmless, 2: rejects, 3: habit, 4: term, index } of shape.matchAll(CUES)) {
    if (harmless) continue;
    if (term) {
      const isRejected = rejectedSpans.some(([start = 0, end = 0]) => index >= start && index < end);
      if (!terms[stances.length]?.suits) awaitsObject = false;
      stances.push(isRejected ? 'unwanted' : stance);
    } else if (rejects || habit) {
      stance = rejects || (awaitsObject && stance === 'unwanted') ? 'unwanted' : 'background';
      awaitsObject = true;
    } else if (beginsNewThought(shape, index, cue, awaitsObject)) {
      stance = 'wanted';
      awaitsObject = false;
    } else {
      awaitsObject = true;
    }
  }
  return stances;
}

/** The notes, families and perfumes in a message, each with how the shopper feels about it. */
export function mentionsIn(message: string, vocabulary: Vocabulary): Mention[] {
  return message
    .replace(/\bw\/o\b/gi, 'without')
    .replace(/\b(no)\.(?= ?\d)/gi, '$1 ')
    .split(/[.!?;\n]+/)
    .flatMap((sentence) => {
      const { shape, terms } = outline(sentence, vocabulary);
      const stances = stancesIn(shape, terms);
      return terms.map((term, index) => ({ term, stance: stances[index] ?? 'wanted' }));
    });
}
