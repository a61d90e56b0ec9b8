import { ASKS, CONDEMNS, HABITS, HARMLESS, REJECTS, REJECTS_EARLIER, TURNS, WANTS_EARLIER } from './cues';
import { phraseOf, type Term, type Vocabulary } from './vocabulary';

/** `background` is what the shopper says of their habits, as against what they ask for. */
export type Stance = 'wanted' | 'unwanted' | 'background';

export interface Mention {
  term: Term;
  stance: Stance;
}

// These read a sentence's shape: its words, with "#" for each known term and "," between clauses.
const CUES = new RegExp(`(${HARMLESS})|(${REJECTS})|(${HABITS})|(#)|${ASKS}|,`, 'g');
const NEW_SUBJECT = `(?:${TURNS}|${REJECTS}|\\b(?:that|which|for|and|or|because|as|since|when|if|to)\\b)`;
const CONDEMNED_LIST = new RegExp(
  `# free\\b(?! of| from)|#(?:(?: ,| and| or)?(?: the)? #)*(?: (?!${NEW_SUBJECT})\\w+){0,4}? ${CONDEMNS}`,
  'g',
);
/** After a comma, a list goes on only if more of a list follows. */
const LIST_GOES_ON =
  /^(?: (?:and|or|nor|any|either))* #(?: ,? ?#)*(?: ,)? (?:and|or|nor) #|^ (?:or|nor|and) #(?: ,|$)|^ # , #/;
const LOOKS_BACK = new RegExp(`(${WANTS_EARLIER})|${REJECTS_EARLIER}|^${CONDEMNS}(?: thanks)?$`);
const IS_TURN = new RegExp(TURNS);
const HAS_HARMLESS = new RegExp(HARMLESS);

function outline(sentence: string, vocabulary: Vocabulary): { shape: string; terms: Term[] } {
  const terms: Term[] = [];
  const clauses = sentence.split(/[,:()]| [-–—] /).map((clause) => {
    const words = phraseOf(clause).split(' ');
    for (let at = 0; at < words.length; at++) {
      const match = vocabulary.termAtStartOf(words.slice(at));
      if (!match) continue;
      terms.push(match.term);
      words.splice(at, match.length, '#');
    }
    return words.join(' ');
  });
  return { shape: clauses.join(' , '), terms };
}

/** Whether a comma or an asking word ends the rejection or habit before it. */
function beginsNewThought(shape: string, index: number, cue: string, awaitsObject: boolean): boolean {
  if (cue === ',') return !LIST_GOES_ON.test(shape.slice(index + 1));
  const followsOr = /\bn?or $/.test(shape.slice(0, index));
  return IS_TURN.test(cue) || !(awaitsObject || followsOr);
}

function mentionsOf(shape: string, terms: Term[]): Mention[] {
  const condemned = [...shape.matchAll(CONDEMNED_LIST)];
  const mentions: Mention[] = [];
  let stance = 'wanted' as Stance;
  // In "don't want anything with oud", the asking words belong to the rejection, which has no object yet.
  let awaitsObject = false;

  for (const { 0: cue, 1: harmless, 2: rejects, 3: habit, 4: isTerm, index } of shape.matchAll(CUES)) {
    const term = isTerm && terms[mentions.length];
    if (harmless) continue;
    if (term) {
      const isCondemned = condemned.some(
        (list) => index >= list.index && index < list.index + list[0].length,
      );
      if (!term.suits) awaitsObject = false;
      mentions.push({ term, stance: isCondemned ? 'unwanted' : stance });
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
  return mentions;
}

/** The notes, families and perfumes in a message, each with how the shopper feels about it. */
export function mentionsIn(message: string, vocabulary: Vocabulary): Mention[] {
  const sentences = message
    .replace(/\bw\/o\b/gi, 'without')
    .replace(/\b(no)\.(?= ?\d)/gi, '$1 ')
    .split(/[.!?;\n]+/);
  const mentions: Mention[] = [];
  for (const sentence of sentences) {
    const { shape, terms } = outline(sentence, vocabulary);
    mentions.push(...mentionsOf(shape, terms));

    // "It" stands for the last term before its own clause, except in "I tried musk and hate it".
    const lookingBack = HAS_HARMLESS.test(shape) ? null : LOOKS_BACK.exec(shape);
    if (!lookingBack) continue;
    const ownClause = shape
      .slice(0, lookingBack.index)
      .split(/,|\b(?:and|but|so)\b/)
      .at(-1);
    const meant = mentions.at(-`${ownClause}${shape.slice(lookingBack.index)}`.split('#').length);
    if (meant) meant.stance = lookingBack[1] ? 'wanted' : 'unwanted';
  }
  return mentions;
}
