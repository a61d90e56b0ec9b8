import { browse, familiesIn, NO_FILTER, similarTo, findInStockroom } from '../catalogue';

const perfume = (name, house, family, price, ...notesHeart) => ({
  id: name,
  name,
  house,
  family,
  price,
  notesTop: [],
  notesHeart,
  notesBase: [],
});
const shelf = [
  perfume('Cedar Hours', 'Maison Orle', 'Woody', '128.00', 'Cedar', 'Iris'),
  perfume('Été à Grasse', 'Atelier Rive', 'Floral', '89.50', 'Néroli', 'Rose'),
  perfume('Rise', 'Nord & Vale', 'woody', '1250.00', 'Sandalwood', 'rose', 'Iris'),
  perfume('عود ملكي', 'Dar Samar', 'Amber', '200.00', 'Oud'),
];
const find = (query, filter = {}) =>
  browse(shelf, query, { ...NO_FILTER, ...filter }, ({ name }) => name !== 'Rise').map(({ name }) => name);

test.each([
  ['ETE', ['Été à Grasse']],
  ['neroli', ['Été à Grasse']],
  ['orle wood', ['Cedar Hours']],
  ['nord & vale', ['Rise']],
  ['ceder', ['Cedar Hours']],
  ['cdear', ['Cedar Hours']],
  ['sandlw', ['Rise']],
  ['rise', ['Rise']],
  ['عود', ['عود ملكي']],
  ['tuberose', []],
])('searching %j finds %j', (query, names) => {
  expect(find(query)).toEqual(names);
});

test('filters ignore case, and sorting by price is by value', () => {
  expect(familiesIn(shelf)).toEqual(['Woody', 'Floral', 'Amber']);
  expect(find('', { families: ['Woody'], sort: 'dearest' })).toEqual(['Rise', 'Cedar Hours']);
  expect(find('', { notes: ['Rose', 'Iris'] })).toEqual(['Rise']);
  expect(find('', { inStockOnly: true, sort: 'cheapest' })).toEqual([
    'Été à Grasse',
    'Cedar Hours',
    'عود ملكي',
  ]);
});

test('similar perfumes share a family or notes', () => {
  expect(similarTo(shelf[2], shelf).map(({ name }) => name)).toEqual(['Cedar Hours', 'Été à Grasse']);
});

test.each(['042100005264', '0 42100-00526 4', '04252614', '00042100005264', '٠٠٥٢٦٤', 'rise'])(
  'the stockroom finds a product by %j',
  (query) => {
    const labelled = shelf.with(2, { ...shelf[2], barcode: '0042100005264' });
    expect(findInStockroom(labelled, query)).toEqual([labelled[2]]);
  },
);
