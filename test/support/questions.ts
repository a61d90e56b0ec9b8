import { mostRelevantFirst } from '@heartnote/domain/assistant/ranking';
import { wishesOf } from '@heartnote/domain/assistant/wishes';
import { notesOf } from '@heartnote/domain/catalogue';
import { generateCatalogue } from './generatedCatalogue';

function meets(product, constraints) {
  const { want_families, want_notes, exclude_families, exclude_notes, exclude_products, max_price } =
    constraints;
  const family = product.family.toLowerCase();
  const has = (wanted) => notesOf(product).some((note) => ` ${note.toLowerCase()} `.includes(` ${wanted} `));
  return (
    (want_families?.includes(family) ?? true) &&
    (want_notes?.some(has) ?? true) &&
    !exclude_families?.includes(family) &&
    !exclude_notes?.some(has) &&
    !exclude_products?.includes(product.name) &&
    Number(product.price) <= (max_price ?? Infinity)
  );
}

/** Ranks 2,000 generated products for each recommendation question, and checks the top five against its constraints. */
export function gradeQuestions(jsonLines, seed) {
  const questions = String(jsonLines)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const catalogue = generateCatalogue(2000, seed);
  // Products that a question turns down come first and cheap, so that only understanding keeps them out.
  questions
    .flatMap(({ constraints }) => constraints.exclude_products ?? [])
    .forEach((name, index) => Object.assign(catalogue[index], { name, price: '20.00' }));

  const threads = new Map();
  return questions.flatMap(({ id, text, kind, follows, constraints }) => {
    const earlier = threads.get(follows) ?? { turns: [], top: [] };
    const turns = [...earlier.turns, { role: 'user', text, productIds: [] }];
    const top = mostRelevantFirst(catalogue, wishesOf(turns, catalogue)).slice(0, 5);
    threads.set(id, {
      top,
      turns: [...turns, { role: 'assistant', text: '', productIds: top.map((it) => it.id) }],
    });
    if (kind !== 'recommend') return [];

    const isCheaper = (product) => earlier.top.every(({ price }) => Number(product.price) < Number(price));
    const fits = (it) =>
      meets(it, constraints) && (constraints.relation !== 'cheaper_than_previous_cards' || isCheaper(it));
    return catalogue.filter(fits).length < 5 ? [] : { text, met: top.every(fits) };
  });
}
