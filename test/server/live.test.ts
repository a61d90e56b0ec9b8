import { LIVE_CLOSE } from '@heartnote/domain/live';
import { availabilityOf } from '@heartnote/domain/stock';
import { eventually, openLive, outcome } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

let shop, store, noor, lena;
shopForEachTest((made) => ({ shop, store, noor, lena } = made));

test('a watching guest sees Low, then In stock, and nothing about the shopper', async () => {
  const product = await store.addProduct({ onHand: 4 });
  const guest = await openLive(shop.url, { storeId: store.id });
  await lena.post(`/reservations/${(await lena.reserve(product)).id}/cancel`);

  const news = () => guest.ofType('stock').filter(({ version }) => version > product.version);
  await eventually(() =>
    expect(news().map(({ available }) => availabilityOf(available))).toEqual(['low', 'in_stock']),
  );
  expect(news()[0]).toEqual({
    type: 'stock',
    productId: product.id,
    available: 3,
    version: product.version + 1,
  });
  expect(guest.ofType('reservation')).toEqual([]);
});

test('a bad first message or token closes the socket with its reason', async () => {
  expect(await (await openLive(shop.url, { hello: true })).closed).toBe(LIVE_CLOSE.invalid);
  expect(await (await openLive(shop.url, { storeId: store.id, accessToken: 'x' })).closed).toBe(
    LIVE_CLOSE.unauthorized,
  );
});

test('while the database is away the server says so, and sockets are closed to refetch', async () => {
  const product = await store.addProduct();
  const before = await lena.watch(store);
  await shop.database.allowConnections(false);
  await shop.database.cutConnections();
  expect(await before.closed).toBe(LIVE_CLOSE.eventsMissed);
  expect(await outcome(shop.guest.get('/health'))).toBe('503 unavailable');
  expect(await outcome(lena.reserve(product))).toBe('503 unavailable');

  await shop.database.allowConnections(true);
  const again = await eventually(async () => {
    const live = await lena.watch(store);
    expect(live.events[0]).toEqual({ type: 'ready' });
    return live;
  });
  await lena.reserve(product);
  await eventually(() => expect(again.ofType('reservation')).toHaveLength(1));
});

test("the catalogue's ETag changes with an edit, and not with a sale", async () => {
  const product = await store.addProduct();
  const url = `${shop.url}/products?storeId=${store.id}`;
  const headers = { 'if-none-match': (await fetch(url)).headers.get('etag') };

  await lena.reserve(product);
  expect((await fetch(url, { headers })).status).toBe(304);

  await noor.patch(`/products/${product.id}`, { name: 'Cedar Days' });
  const { items } = await (await fetch(url, { headers })).json();
  expect(items).toMatchObject([{ name: 'Cedar Days' }]);
  expect(JSON.stringify(items)).not.toMatch(/onHand|reserved|available/);
});
