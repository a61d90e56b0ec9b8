import { HOUR } from '@heartnote/domain/durations';
import { apiClient, eventually, openLive, outcome, tally } from '../support/client';
import { spawnServer } from '../support/serverProcess';
import { openShop } from '../support/shop';

let shop, store, servers;

beforeAll(async () => {
  shop = await openShop({ DATABASE_POOL_SIZE: '4' });
  store = await shop.addStore();
  servers = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: shop.database.url })));
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await shop.close();
});

const via = (index, person) => apiClient(servers[index % 2].url, person.headers);

test('50 shoppers racing for 5 bottles across two servers get exactly 5 holds', async () => {
  const product = await store.addProduct({ onHand: 5 });
  const watcher = await openLive(servers[0].url, { storeId: store.id });
  const shoppers = await Promise.all(
    Array.from({ length: 50 }, (_, index) => shop.signIn(`Shopper ${index}`)),
  );

  const calls = shoppers.map((it, index) =>
    via(index, it).post('/reservations', { productId: product.id, qty: 1 }),
  );
  expect(await tally(calls)).toEqual({ ok: 5, '409 stock_changed': 45 });
  expect(await shop.counters(product)).toBe('5/5');
  await eventually(() =>
    expect(watcher.ofType('stock').map(({ available }) => available)).toEqual(
      expect.arrayContaining([4, 3, 2, 1, 0]),
    ),
  );
});

test("one shopper's 20 simultaneous reserves give exactly 5", async () => {
  const products = await Promise.all(Array.from({ length: 20 }, () => store.addProduct()));
  const lena = await shop.signIn('Lena');
  const calls = products.map(({ id }, index) =>
    via(index, lena).post('/reservations', { productId: id, qty: 1 }),
  );
  expect(await tally(calls)).toEqual({ ok: 5, '409 too_many_holds': 15 });
});

test('collect, cancel and expire racing on one hold have one winner', async () => {
  const lena = await shop.signIn('Lena');
  for (let round = 0; round < 15; round++) {
    shop.clock.set(new Date());
    const product = await store.addProduct({ onHand: 4 });
    const path = `/reservations/${(await lena.reserve(product, 2)).id}`;
    await store.manager.post(`${path}/ready`);

    // Only this process has reached the deadline, so each of the three steps is allowed.
    shop.clock.advance(72 * HOUR);
    const [collect, cancel] = await Promise.all([
      outcome(via(0, store.manager).post(`${path}/collect`)),
      outcome(via(1, store.manager).post(`${path}/cancel`, { reason: 'other' })),
      new Promise((resolve) => setTimeout(resolve, round)).then(shop.sweep),
    ]);

    const lost = '409 wrong_status';
    const expected = {
      collected: ['ok', lost, '2/0'],
      cancelled: [lost, 'ok', '4/0'],
      expired: [lost, lost, '4/0'],
    };
    expect([collect, cancel, await shop.counters(product)]).toEqual(expected[(await lena.get(path)).status]);
  }
});

test('a hold that fell due while no server ran expires at start-up', async () => {
  await Promise.all(servers.map((server) => server.stop()));
  shop.clock.set(new Date(Date.now() - 80 * HOUR));
  const product = await store.addProduct({ onHand: 4 });
  await store.manager.post(
    `/reservations/${(await (await shop.signIn('Omar')).reserve(product, 2)).id}/ready`,
  );
  expect(await shop.counters(product)).toBe('4/2');

  servers = [await spawnServer({ DATABASE_URL: shop.database.url })];
  await eventually(async () => expect(await shop.counters(product)).toBe('4/0'));
});
