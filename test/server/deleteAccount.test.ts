import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { outcome } from '../support/client';
import { shopForEachTest } from '../support/eachTest';
import { metresAway } from '../support/shop';

let shop, store, noor, sam, lena;
shopForEachTest((made) => ({ shop, store, noor, sam, lena } = made));

async function everythingStored() {
  const { rows } = await sql`select schema_to_xml('public', false, false, '')::text as dump`.execute(shop.db);
  return rows[0].dump;
}

test('nothing of a shopper is left, and the number can sign up afresh', async () => {
  const [product, soldOut] = [
    await store.addProduct(),
    await store.addProduct({ name: 'Iris Ink', onHand: 0 }),
  ];
  await sam.post(`/reservations/${(await lena.reserve(product)).id}/collect`);
  await sam.post(`/reservations/${(await lena.reserve(product, 2)).id}/ready`);
  await lena.post('/stock-requests', { productId: soldOut.id, note: 'for my sister' });
  await lena.post('/auth/code', { phone: lena.phone });
  const reply = await lena.post('/assistant', { storeId: store.id, text: 'my private wish' });
  await lena.post(`/assistant/${reply.id}/report`);

  const traces = [lena.id, lena.phone, 'Lena', 'for my sister', 'my private wish', reply.text];
  const tracesLeft = () =>
    everythingStored().then((stored) => traces.filter((trace) => stored.includes(trace)));
  expect(await tracesLeft()).toEqual(traces);
  await lena.delete('/assistant');
  await lena.post('/assistant', { storeId: store.id, text: 'my private wish' });
  await lena.delete('/me');
  expect(await tracesLeft()).toEqual([]);

  expect(await shop.counters(product)).toBe('4/0');
  expect(await sam.items('/pickups')).toMatchObject([
    { status: 'cancelled', putBackQty: 2, customer: null },
    { status: 'collected', customer: null },
  ]);
  expect(await (await shop.signIn('Lena', lena.phone)).items('/reservations')).toEqual([]);
});

test('deleting an account while it reserves releases every hold', async () => {
  const products = [await store.addProduct(), await store.addProduct()];
  for (let round = 0; round < 12; round++) {
    const shopper = await shop.signIn('Omar');
    const reserves = [0, 1, 0, 1, 0, 1].map((index) => outcome(shopper.reserve(products[index])));
    await sleep(round * 3);
    await shopper.delete('/me');
    for (const result of await Promise.all(reserves)) expect(result).toMatch(/^(ok|401|409)/);
    expect(await Promise.all(products.map(shop.counters))).toEqual(['5/0', '5/0']);
  }
});

test("a staff member's time records stay under their name, and the last manager cannot leave", async () => {
  shop.clock.set('2027-01-15T10:00:00Z');
  await noor.post('/shifts', { staffId: sam.id, start: '2027-01-16T10:00', end: '2027-01-16T18:00' });
  await sam.post('/time-entries', { type: 'clock_in', at: shop.clock.now(), ...metresAway(0) });
  await sam.post('/messages', { text: 'in confidence' });
  await sam.delete('/me');

  expect(await everythingStored()).not.toMatch(new RegExp(`${sam.phone.slice(1)}|in confidence`));
  expect([await outcome(sam.get('/me')), await noor.items('/shifts')]).toEqual(['401 unauthorized', []]);
  expect(await noor.items('/time-entries/flagged')).toMatchObject([
    { staffName: 'Sam Okafor' },
    { flags: ['left_team'] },
  ]);

  expect(await outcome(noor.delete('/me'))).toBe('409 last_manager');
  expect(await noor.get('/me')).toMatchObject({ phone: noor.phone, role: 'manager' });
});
