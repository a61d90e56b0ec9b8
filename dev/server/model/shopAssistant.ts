import { mentionsIn } from '@heartnote/domain/assistant/mentions';
import { answersTo, isRuledOut, relevanceOf } from '@heartnote/domain/assistant/ranking';
import { vocabularyOf } from '@heartnote/domain/assistant/vocabulary';
import { type Turn, type Wishes, wishesOf } from '@heartnote/domain/assistant/wishes';
import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import type { ModelReply, PromptProduct, StoreBriefing } from '@heartnote/server/features/assistant/prompt';
import type { LanguageModel, PromptMessage } from '@heartnote/server/ports';
import { NOTE_NOTES, STOCK_ANSWERS } from './glossary';

interface Situation {
  question: string;
  wishes: Wishes;
  /** The most relevant first, as the prompt lists them. */
  inStock: Perfume[];
  soldOut: StoreBriefing['soldOut'];
}

type Responder = (situation: Situation) => ModelReply | undefined;

const ORDINALS = ['first', 'second', 'third'];
const LASTING_FAMILIES = /amber|leather|gourmand|wood/i;
const listed = (items: string[]): string => new Intl.ListFormat('en').format(items);
const reply = (text: string, cards: Perfume[] = []): ModelReply => ({
  text,
  productIds: cards.map(({ id }) => id),
});

function describe({
  name,
  house,
  description,
  notesTop,
  notesHeart,
  notesBase,
}: Omit<PromptProduct, 'id'>): string {
  const tiers = { 'opens with': notesTop, 'moves into': notesHeart, 'settles on': notesBase };
  const stages = Object.entries(tiers).flatMap(([verb, notes]) =>
    notes.length ? `${verb} ${listed(notes).toLowerCase()}` : [],
  );
  return [`${name} is by ${house}.`, description, stages.length > 0 && `It ${stages.join(', then ')}.`]
    .filter(Boolean)
    .join(' ');
}

const declineOtherSubjects: Responder = ({ question }) =>
  /\b(recipe|will it rain|weather forecast|homework|football|politics)\b/i.test(question)
    ? reply('I can only help with scents. Tell me a smell that you love, and I will find it on the shelf.')
    : undefined;

const explainProduct: Responder = ({ question, wishes, inStock, soldOut: [gone] }) => {
  if (gone && !wishes.seeksAlternatives) {
    return reply(`${describe(gone)} It is out just now, but you can request it from its page.`);
  }
  const discussed = inStock.filter(({ id }) => wishes.discussedIds.includes(id));
  const longest =
    /\blast/i.test(question) &&
    (discussed.find(({ family }) => LASTING_FAMILIES.test(family)) ?? discussed[0]);
  if (longest) {
    return reply(`Probably ${longest.name}, which has the weightier base, though skin makes a difference.`, [
      longest,
    ]);
  }

  const meant =
    discussed[ORDINALS.findIndex((ordinal) => question.toLowerCase().includes(ordinal))] ??
    inStock.find(
      (it) => !wishes.seeksAlternatives && wishes.wanted.some((term) => term.perfume && answersTo(it, term)),
    );
  return meant && reply(describe(meant), [meant]);
};

const explainNote: Responder = ({ question, inStock }) => {
  const terms = mentionsIn(question, vocabularyOf(inStock))
    .map(({ term }) => term)
    .filter(({ suits }) => !suits);
  const stockAnswer = terms.length === 0 && STOCK_ANSWERS.find(([asked]) => asked.test(question));
  if (stockAnswer) return reply(stockAnswer[1]);

  const explained = terms.flatMap(({ name }) => NOTE_NOTES[name] ?? []);
  if (explained.length === 0 || !/what('s| is| does| are)|explain|difference|tell me about/i.test(question)) {
    return undefined;
  }
  const examples = inStock.filter((it) => terms.some((term) => answersTo(it, term))).slice(0, 2);
  const pointer =
    examples.length > 0 ? ` You can smell it in ${listed(examples.map(({ name }) => name))}.` : '';
  return reply(explained.join(' ') + pointer, examples);
};

function recommend({ wishes, inStock }: Situation): ModelReply {
  const isOpenMinded = wishes.wanted.every(({ suits }) => suits);
  const fitting = inStock.filter(
    (it) => !isRuledOut(it, wishes) && (isOpenMinded || relevanceOf(it, wishes) > 0),
  );
  const [best] = fitting;
  if (!best) {
    return reply(
      'Nothing on the shelf fits all of that today. Could you stretch the budget, or try another note?',
    );
  }

  const picks = fitting
    .filter((it) => relevanceOf(it, wishes) >= relevanceOf(best, wishes) / 2 || it === best)
    .slice(0, 3);
  const sketches = picks.map(({ name, notesHeart, notesBase }, index) => {
    const notes = listed([...notesHeart, ...notesBase].slice(0, 2)).toLowerCase();
    return notes
      ? `${name} ${['is built on', 'brings', 'leans on'][index]} ${notes}`
      : `${name} is worth a try`;
  });
  const invitation =
    wishes.wanted.length === 0 ? ' Tell me a note that you like, and I can narrow it down.' : '';
  return reply(`Here is where I would start. ${sketches.join('. ')}.${invitation}`, picks);
}

function situationIn([system, ...messages]: PromptMessage[]): Situation {
  const briefing = JSON.parse(system?.content.split('\n').at(-1) ?? '') as StoreBriefing;
  const inStock = briefing.inStock.map((it) => ({
    storeId: '',
    barcode: null,
    updatedAt: '',
    description: '',
    ...it,
  }));
  const turns = messages.map(({ role, content }): Turn =>
    role === 'user'
      ? { role, text: content, productIds: [] }
      : { role: 'assistant', ...(JSON.parse(content) as ModelReply) },
  );
  const known = [
    ...inStock,
    ...briefing.soldOut.map((it) => ({ ...(inStock[0] as Perfume), ...it, id: '' })),
  ];
  return {
    question: turns.at(-1)?.text ?? '',
    wishes: wishesOf(turns, known),
    inStock,
    soldOut: briefing.soldOut,
  };
}

/** Stands in for a language model. Like one, it knows only what the prompt tells it. */
export const shopAssistant: LanguageModel = {
  complete(messages) {
    const situation = situationIn(messages);
    const answer =
      declineOtherSubjects(situation) ??
      explainProduct(situation) ??
      explainNote(situation) ??
      recommend(situation);
    return Promise.resolve(JSON.stringify(answer));
  },
};
