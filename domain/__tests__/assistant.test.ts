import { generateCatalogue } from '../../test/support/generatedCatalogue';
import { gradeQuestions } from '../../test/support/questions';
import { readFixture } from '../../test/support/tables';
import { budgetIn } from '../assistant/budget';
import { answersTo, isRuledOut, mostRelevantFirst, shortlist } from '../assistant/ranking';
import { wishesOf } from '../assistant/wishes';

const catalogue = generateCatalogue(300);
const hear = (...texts) =>
  wishesOf(
    texts.map((text) => ({ role: 'user', text, productIds: [] })),
    catalogue,
  );
const namesOf = (terms) =>
  terms
    .filter(({ suits }) => !suits)
    .map(({ name }) => name)
    .join(', ');

test.each([1, 2, 3])("on generated catalogue %d, the top five meet each question's constraints", (seed) => {
  const grades = gradeQuestions(readFixture('questions.jsonl'), seed);
  expect(grades.length).toBeGreaterThan(20);
  expect(grades.filter(({ met }) => !met)).toEqual([]);
});

test('the same holds for at least 95% of a wider set of questions', () => {
  const grades = gradeQuestions(readFixture('more-questions.jsonl'), 4);
  expect(grades.filter(({ met }) => met).length / grades.length).toBeGreaterThanOrEqual(0.95);
});

test.each([
  ['woody, no oud', 'woody', 'oud'],
  ["I don't want anything with oud or leather, but I love roses", 'rose', 'oud, leather'],
  ['no rose, jasmine or lily of the valley', '', 'rose, jasmine, lily of the valley'],
  ['no rose, jasmine please', 'jasmine', 'rose'],
  ['Vanilla gives me a headache. Something minty?', 'mint', 'vanilla'],
  ['Lilies, please. My ex wore musk and I hate it', 'lily', 'musk'],
  ["I wear iris, and can't live without it", 'iris', ''],
  ['fig or tea, and oud definitely not', 'fig, tea', 'oud'],
  ['a musk-free floral', 'floral', 'musk'],
  ["not sure, maybe sandlewood? I can't get enough of ceder", 'sandalwood, cedar', ''],
  ['peach instead of plum', 'peach', 'plum'],
  ['less sweet and more spice', 'spicy', 'gourmand'],
  ['nothing floral or anything with musk', '', 'floral, musk'],
  ['What comes close for this weather, for the money?', '', ''],
])('%j wants %j and not %j', (text, wanted, unwanted) => {
  const wishes = hear(text);
  expect([namesOf(wishes.wanted), namesOf(wishes.unwanted)]).toEqual([wanted, unwanted]);
});

test('dislikes and the budget outlast a new wish, until the shopper starts over', () => {
  const wishes = hear('rose, no musk, under $90', 'what about citrus?');
  expect([namesOf(wishes.wanted), namesOf(wishes.unwanted), wishes.budget]).toEqual([
    'citrus',
    'musk',
    { max: 90 },
  ]);
  expect(hear('no musk, under $90', 'forget that')).toMatchObject({ unwanted: [], budget: {} });
});

test('a named product comes first, unless something like it is wanted', () => {
  const named = catalogue[150];
  expect(mostRelevantFirst(catalogue, hear(`Tell me about ${named.name}`))[0]).toBe(named);
  expect(mostRelevantFirst(catalogue, hear(`What does ${named.name} smell like?`))[0]).toBe(named);
  expect(mostRelevantFirst(catalogue, hear(`Something like ${named.name}`)).at(-1)).toBe(named);
});

test.each([
  ['no more than a hundred and twenty euros', { max: 120 }],
  ["I don't want to go over £75", { max: 75 }],
  ['between 60 and 90', { min: 60, max: 90 }],
  ['$50-80', { min: 50, max: 80 }],
  ['my budget is about 1,200', { max: 1200 }],
  ['happy to spend over 200', { min: 200 }],
  ['under 50 ml for someone under 18 years old', undefined],
  ['for my 40th, in 30 degree heat', undefined],
])('%j is a budget of %j', (text, budget) => {
  expect(budgetIn(text)).toEqual(budget);
});

test('a shortlist leads with matches, keeps some others in case of a misreading, and holds nothing ruled out', () => {
  const wishes = hear('rose, under $200');
  const list = shortlist(catalogue, wishes, 16);
  const matches = list.map((perfume) => answersTo(perfume, wishes.wanted[0]));
  expect([list.length, matches.slice(0, 12).every(Boolean), matches.at(-1)]).toEqual([16, true, false]);
  expect(list.filter((perfume) => isRuledOut(perfume, wishes))).toEqual([]);
});
