import { randomUUID } from 'node:crypto';
import { holdsToGiveUp } from '@heartnote/domain/holds';
import { outcome, tally } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

let shop, store, noor, sam, lena, product;
shopForEachTest(async (made) => {
  ({ shop, store, noor, sam, lena } = made);
  product = await store.addProduct({ onHand: 5, notesTop: ['Bergamot'] });
});

const adjust = (body, who = noor) => who.post(`/products/${product.id}/stock`, body);

test('an edit never writes stock, and a stale count is refused', async () => {
  await sam.post(`/reservations/${(await lena.reserve(product, 2)).id}/collect`);
  const edited = await noor.patch(`/products/${product.id}`, { description: 'New', onHand: 5, reserved: 2 });
  expect(edited).toMatchObject({ description: 'New', sizeMl: 50, notesTop: ['Bergamot'] });
  expect(await outcome(adjust({ reason: 'count', qty: 5, expectedOnHand: 5 }))).toBe('409 stale_count');
  expect(await shop.counters(product)).toBe('3/0');
});

test('each change writes who, why and how much', async () => {
  await adjust({ reason: 'delivery', qty: 6 });
  await adjust({ reason: 'damage', qty: 1 });
  const hold = await lena.reserve(product, 2);
  await sam.post(`/reservations/${hold.id}/collect`);
  await adjust({ reason: 'count', qty: 7, expectedOnHand: 8 });

  const history = await sam.items(`/products/${product.id}/history`);
  expect(
    history.map((it) => [it.reason, it.onHandChange, it.reservedChange, it.actorName, it.pickupCode]),
  ).toEqual([
    ['count', -1, 0, 'Noor Haddad', null],
    ['collected', -2, -2, 'Sam Okafor', hold.code],
    ['reserved', 0, 2, 'Lena Park', hold.code],
    ['damage', -1, 0, 'Noor Haddad', null],
    ['delivery', 6, 0, 'Noor Haddad', null],
    ['opening', 5, 0, 'Noor Haddad', null],
  ]);
});

test('a sale sent twice is one sale', async () => {
  const sale = { id: randomUUID(), reason: 'sale', qty: 1 };
  expect(await tally([adjust(sale), adjust(sale)])).toEqual({ ok: 2 });
  expect(await shop.counters(product)).toBe('4/0');
});

test('staff record a sale only where the store allows, and nothing else', async () => {
  expect(await outcome(adjust({ reason: 'sale', qty: 1 }, sam))).toBe('403 forbidden');
  await noor.patch(`/stores/${store.id}`, { staffCanSell: true });
  expect(await outcome(adjust({ reason: 'sale', qty: 1 }, sam))).toBe('ok');
  expect(await outcome(adjust({ reason: 'delivery', qty: 1 }, sam))).toBe('403 forbidden');
});

test('a count below reserved cancels the chosen holds and tells their shoppers, or changes nothing', async () => {
  const [omar, mei] = [await shop.signIn('Omar'), await shop.signIn('Mei')];
  const [oldest, newer, ready] = [
    await lena.reserve(product, 2),
    await omar.reserve(product, 2),
    await mei.reserve(product),
  ];
  await sam.post(`/reservations/${ready.id}/ready`);
  const count = { reason: 'count', qty: 3, expectedOnHand: 5 };

  const refusal = await adjust(count).catch((error) => error);
  expect(refusal).toMatchObject({ code: 'below_reserved', shortfall: 2 });
  expect(holdsToGiveUp(refusal.holds, refusal.shortfall)).toMatchObject([{ id: newer.id }]);
  expect(await outcome(adjust({ ...count, cancelReservationIds: [ready.id] }))).toBe('409 below_reserved');
  expect([await shop.counters(product), await mei.noticeTitles()]).toEqual(['5/5', ['Cedar Hours is ready']]);

  await adjust({ ...count, cancelReservationIds: [newer.id] });
  expect(await shop.counters(product)).toBe('3/3');
  expect(await omar.noticeTitles()).toEqual(['Your Cedar Hours reservation was cancelled']);
  expect(await sam.items(`/products/${product.id}/holds`)).toMatchObject([
    { id: oldest.id },
    { id: ready.id },
  ]);
});

test('nobody sells more than is on hand', async () => {
  await expect(adjust({ reason: 'sale', qty: 6 })).rejects.toThrow('The store has only 5 bottles on hand');
});

test.each([
  ['012345678905', '0012345678905'],
  ['0012345678905', '012345678905'],
  ['042100005264', '04252614'],
  ['96385074', '96385074'],
])('saved as %s and scanned as %s is one product', async (saved, scanned) => {
  const { id } = await store.addProduct({ barcode: saved });
  expect(await sam.get(`/barcodes/${scanned}`)).toMatchObject({ id, onHand: 5, reserved: 0 });
  expect(await outcome(store.addProduct({ barcode: scanned }))).toBe('409 duplicate_barcode');
  expect(await outcome(noor.patch(`/products/${product.id}`, { barcode: scanned }))).toBe(
    '409 duplicate_barcode',
  );
  expect(await outcome(noor.patch(`/products/${id}`, { barcode: scanned }))).toBe('ok');
});

test('an unknown code and a wrong check digit each have their message', async () => {
  await expect(sam.get('/barcodes/012345678905')).rejects.toThrow('No product with this code');
  await expect(sam.get('/barcodes/012345678906')).rejects.toThrow('check digit');
});

test("a branch that is out links to one that has it, and a hold is only in its own store's queue", async () => {
  const south = await shop.addStore({ name: 'South' });
  const here = await store.addProduct({ barcode: '012345678905', onHand: 0 });
  const there = await south.addProduct({ barcode: '0012345678905', onHand: 5 });
  expect(await shop.guest.items(`/products/${here.id}/branches`)).toEqual([
    { storeId: south.id, productId: there.id, available: 5 },
  ]);

  const hold = await lena.reserve(there);
  expect(await south.manager.items('/pickups')).toEqual([hold]);
  expect(await sam.items('/pickups')).toEqual([]);
});

test('an archived product leaves the shop and closes its requests, but its holds can finish', async () => {
  const last = await store.addProduct({ name: 'Last One', onHand: 1 });
  const hold = await lena.reserve(last);
  await lena.post('/stock-requests', { productId: last.id });
  await noor.patch(`/products/${last.id}`, { archived: true });
  await noor.post(`/products/${last.id}/stock`, { reason: 'delivery', qty: 2 });

  expect(await shop.guest.items(`/products?storeId=${store.id}`)).toMatchObject([{ id: product.id }]);
  expect(await lena.items('/stock-requests')).toMatchObject([{ status: 'closed' }]);
  expect(await outcome(lena.reserve(last))).toBe('409 stock_changed');
  expect(await outcome(sam.post(`/reservations/${hold.id}/collect`))).toBe('ok');
});

test.each([
  [{ price: '1,250' }, 'price'],
  [{ price: '9.999' }, 'price'],
  [{ price: 9.999 }, 'price'],
  [{ name: ' ' }, 'name'],
  [{ name: 'x'.repeat(256) }, 'name'],
  [{ onHand: -1 }, 'onHand'],
  [{ sizeMl: 0 }, 'sizeMl'],
])('a product with %j is refused, naming the field', async (fields, field) => {
  await expect(store.addProduct(fields)).rejects.toMatchObject({ code: 'invalid', field });
});
