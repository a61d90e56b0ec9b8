import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { outcome } from '../support/client';
import { shopForEachTest } from '../support/eachTest';
import { readFixture } from '../support/tables';

let shop, store, noor, lena;
shopForEachTest((made) => ({ shop, store, noor, lena } = made));

const CLEAN = String(readFixture('import/clean.csv'));
const CELLS = parse(CLEAN);
const EXPORTED =
  `\ufeffbarcode,name,house,sizeMl,price,family,notesTop,notesHeart,notesBase,description,onHand
2000000900018,Été à Grasse,Atelier Brume,50,89.50,Floral,"Néroli, Pear","Jasmine, Rose",Musk,Warm petals.,4
,Lime Hour,Casa Verde,30,42.00,Citrus,Lime,Basil,Vetiver,,12
0012345678905,Night Ferry,Holm & Reed,100,1250.00,Woody,Pink pepper,Cedar,"Oud, Amber","Dark, dry wood.",0
`.replaceAll('\n', '\r\n');

const upload = (file, query = '') => noor.post(`/products/import?${query}`, file);
const exported = async () => `\ufeff${await noor.get('/products/export')}`;
const catalogue = () => shop.guest.items(`/products?storeId=${store.id}`);
const named = async (name) => (await catalogue()).find((product) => product.name === name);
const sell = (product, qty) => noor.post(`/products/${product.id}/stock`, { reason: 'sale', qty });

test.each([
  ['a clean file', CLEAN],
  ['a European spreadsheet', readFixture('import/spreadsheet.csv')],
  ["a web shop's export", readFixture('import/web-shop.csv')],
  ['tabs', stringify(CELLS, { delimiter: '\t' })],
  ['pipes under a sep line', `sep=|\n${stringify(CELLS, { delimiter: '|' })}`],
  ['every cell quoted', stringify(CELLS, { quoted: true, quoted_empty: true })],
  ['spaces after commas', stringify(CELLS, { delimiter: ', ', quoted_match: /,/ })],
  ['columns in another order', stringify(CELLS.map((row) => row.toReversed()))],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['blank lines and a title', `Stock, by name\n\n${CLEAN.replaceAll('\n', '\n  \n')}`],
  [
    'decomposed accents and non-breaking spaces',
    CLEAN.normalize('NFD').replace('Lime Hour', 'Lime\u00a0Hour'),
  ],
])('%s gives the same catalogue, and changes nothing the second time', async (_name, file) => {
  expect(await upload(file)).toMatchObject({ created: 3, updated: 0, errors: [], warnings: [] });
  expect(await exported()).toBe(EXPORTED);
  expect(await upload(file, 'count=true')).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
});

test('a preview saves nothing', async () => {
  expect(await upload(CLEAN, 'dryRun=true')).toMatchObject({ created: 3 });
  expect(await catalogue()).toEqual([]);
});

test('bad rows are named, unusable optional cells are left out, and the rest imports', async () => {
  const file = `EAN,Name,Brand,Size,Price,Qty
3.35E+12,Mangled,Orle,50,10,1
,No Price,Orle,50,,1

012345678906,Bad Digit,Orle,7.5 ml,10,1
,Soap,Orle,100 g,10,1
2000000900018,Twin A,Orle,50,10,1
2000000900018,Twin B,Orle,50,10,1
,MANGLED,orle,50,99,1
,Unsure,Orle,50,"1,250",1
,Comma, in name,Orle,50,10,1
,Minus,Orle,50,10,-2`;
  const { created, errors, warnings } = await upload(file);
  const lines = (problems) => problems.map(({ row, column, message }) => `${row} ${column}: ${message}`);

  expect(created).toBe(5);
  expect(lines(errors)).toEqual([
    '3 Price: A new product needs a price.',
    '9 Name: Row 2 is the same product, so this row is left out.',
    '10 Price: "1,250": Could mean 1250 or 1.25. Write it as one of those.',
    expect.stringMatching(/^11 .*more cells than the header/),
    '12 Qty: "-2": Cannot be negative.',
  ]);
  expect(lines(warnings)).toEqual(
    [
      /^2 EAN.*Format the column as text/,
      /^5 EAN.*check digit/,
      /^6 Size.*in ml/,
      /^7 .*several/,
      /^8 .*several/,
    ].map(expect.stringMatching),
  );
  expect(await named('Bad Digit')).toMatchObject({ barcode: null, sizeMl: 8 });
  expect(await upload(file)).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
});

test.each([
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), 'save it as "CSV UTF-8"'],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'save it as "CSV UTF-8"'],
  ['nothing', '\n\n', 'This file is empty'],
  ['an open quotation mark', 'name,house,price\nA,B,1\n"C,D,2\nE,F,3', 'Row 3 opens a quotation mark'],
  [
    'a quotation mark that swallows rows',
    'name,house,price\n"A,B,1\nC,D,2\n"E",F,3',
    'Row 2 opens a quotation mark',
  ],
  ['too many rows', `name,house,price\n${'A,B,1\n'.repeat(20_001)}`, 'at most 20,000 rows'],
])('a file of %s is refused with the cure', async (_name, file, message) => {
  await expect(upload(file)).rejects.toThrow(message);
  expect(await catalogue()).toEqual([]);
});

test('an empty cell keeps its value, and a row without a barcode or size still finds its product', async () => {
  await upload(CLEAN);
  const report = await upload(
    'name,house,price,family,ean\nete a grasse,Atelier Brume,95,,\n,,1300,,012345678905',
  );
  expect(report).toMatchObject({ created: 0, updated: 2 });
  expect(await named('ete a grasse')).toMatchObject({
    price: '95.00',
    family: 'Floral',
    barcode: '2000000900018',
  });
  expect(await named('Night Ferry')).toMatchObject({ price: '1300.00' });
});

test.each([
  [
    'Name,Brand,Price,Size (oz)\nCedar Hours,Maison Orle,9,1.7\nCedar Hours,Maison Orle,15,3.4',
    ['50 9.00', '100 15.00'],
  ],
  ['Name,Brand,Price,Size (g)\nSoap,Maison Orle,9,150', ['50 128.00', 'null 9.00']],
  [
    'name,house,price,size\nCedar Hours,Maison Orle,3,\nCedar Hours,Maison Orle,12,50',
    ['50 12.00', 'null 3.00'],
  ],
  [
    'name,house,price,size,ean\nCedar Hours,Maison Orle,7,50,96385074\nCedar Hours,Maison Orle,7,50,012345678905',
    ['50 7.00', '50 7.00'],
  ],
  ['name,house,price,size,ean\nFig,Orle,7,30,96385074\nFig,Orle,8,,96385074', ['50 128.00', '30 7.00']],
])('beside a 50 ml Cedar Hours, %j gives the sizes and prices %j', async (file, expected) => {
  await store.addProduct();
  await upload(file);
  expect((await catalogue()).map(({ sizeMl, price }) => `${sizeMl} ${price}`)).toEqual(expected);
  expect(await upload(file)).toMatchObject({ created: 0, updated: 0 });
});

test('other columns can be assigned', async () => {
  const file = 'Artikel;Marke;Lager;Preis\nLime Hour;Casa Verde;A3;42,50';
  expect((await upload(file, 'dryRun=true')).columns[3]).toEqual({
    header: 'Preis',
    field: null,
    sample: '42,50',
  });
  expect(await outcome(upload(file, 'columns=name,name'))).toBe('400 invalid');
  await upload(file, 'columns=name,house,,price');
  expect(await catalogue()).toMatchObject([{ name: 'Lime Hour', house: 'Casa Verde', price: '42.50' }]);
});

test('an export runs no formula, imports back unchanged, and brings no sold bottle back', async () => {
  const product = await store.addProduct({
    name: '=1+1',
    house: "'@home",
    description: '-a\r\n"b"; c',
    notesTop: ['+x'],
  });
  await store.addProduct({ name: "'Tis", sizeMl: null, notesBase: ['Oud, smoked'] });
  const file = await exported();
  expect(
    parse(file, { bom: true })
      .flat()
      .filter((cell) => /^[=+@-]/.test(cell)),
  ).toEqual([]);

  await sell(product, 2);
  expect(await upload(file)).toMatchObject({ unchanged: 2, errors: [], warnings: [] });
  expect(await shop.counters(product)).toBe('3/0');
});

test('a stock count skips what is below reserved or has moved since the preview, and tells those waiting', async () => {
  await upload(CLEAN);
  const [grasse, lime, ferry] = await catalogue();
  await lena.reserve(grasse, 3);
  await lena.post('/stock-requests', { productId: ferry.id });
  const count =
    'name,house,qty\nÉté à Grasse,Atelier Brume,2\nLime Hour,Casa Verde,12\nNight Ferry,Holm & Reed,6';

  expect(await upload(count, 'dryRun=true&count=true')).toMatchObject({
    errors: [{ row: 2, message: expect.stringContaining('below the 3 reserved') }],
    changes: [{ name: 'Night Ferry', quantity: { from: 0, to: 6 } }],
  });
  await sell(lime, 1);
  expect((await upload(count, 'count=true')).errors[1]).toMatchObject({
    row: 3,
    message: expect.stringContaining('from 12 to 11'),
  });
  expect(await Promise.all([grasse, lime, ferry].map(shop.counters))).toEqual(['4/3', '11/0', '6/0']);
  expect(await lena.noticeTitles()).toEqual(['Night Ferry is back in stock']);
});

test('two imports of one file at once create each product once', async () => {
  const reports = await Promise.all([upload(CLEAN), upload(CLEAN)]);
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 3]);
});

test('a count of some products does not wait for the others', async () => {
  await upload(CLEAN);
  await shop.db.transaction().execute(async (busy) => {
    await busy.selectFrom('products').select('id').where('name', '=', 'Night Ferry').forUpdate().execute();
    expect(await upload('name,house,qty\nLime Hour,Casa Verde,9', 'count=true')).toMatchObject({
      updated: 1,
    });
  });
});
