import { DAY, HOUR, MINUTE } from '@heartnote/domain/durations';
import { eventually, outcome } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

let shop, store, noor, lena, product;
shopForEachTest(async (made) => {
  ({ shop, store, noor, lena } = made);
  product = await store.addProduct({ onHand: 0 });
});

const ask = (who = lena) => who.post('/stock-requests', { productId: product.id, note: 'For a birthday' });
const deliver = (qty) => noor.post(`/products/${product.id}/stock`, { reason: 'delivery', qty });
const statuses = async () => (await lena.items('/stock-requests')).map(({ status }) => status);

test('asking twice is one request; a restock notifies it, and reserving closes it', async () => {
  const [first, second] = await Promise.all([ask(), ask()]);
  expect(second).toEqual(first);

  await noor.post(`/products/${product.id}/stock`, { reason: 'count', qty: 4, expectedOnHand: 0 });
  await shop.sweep();
  expect(await statuses()).toEqual(['notified']);
  expect(await shop.guest.items('/dev/pushes')).toMatchObject([
    {
      userId: lena.id,
      title: 'Cedar Hours is back in stock',
      body: expect.stringContaining('Nothing is held'),
    },
  ]);
  expect(await outcome(ask())).toBe('409 in_stock');

  await lena.reserve(product);
  expect(await statuses()).toEqual(['closed']);
});

test('a released hold tells those waiting once a day, and leaves their requests open', async () => {
  await deliver(1);
  const omar = await shop.signIn('Omar');
  let hold = await omar.reserve(product);
  await ask();
  for (const wait of [HOUR, DAY, HOUR]) {
    await omar.post(`/reservations/${hold.id}/cancel`);
    hold = await omar.reserve(product);
    shop.clock.advance(wait);
  }
  expect(await lena.noticeTitles()).toEqual(Array(2).fill('Cedar Hours has just become available'));
  expect(await statuses()).toEqual(['open']);
});

test('nobody is told of a bottle that is released and written off together', async () => {
  await deliver(1);
  const hold = await (await shop.signIn('Omar')).reserve(product);
  await ask();
  await noor.post(`/reservations/${hold.id}/cancel`, { reason: 'damaged' });
  expect(await lena.noticeTitles()).toEqual([]);
});

test('the shopper cancels an open request, and a manager closes one', async () => {
  const cancelled = await ask();
  await lena.post(`/stock-requests/${cancelled.id}/cancel`);
  expect(await outcome(noor.post(`/stock-requests/${cancelled.id}/close`))).toBe('409 wrong_status');

  const closed = await ask();
  expect(await noor.items('/stock-requests/queue')).toEqual([closed]);
  await noor.post(`/stock-requests/${closed.id}/close`);
  await deliver(1);
  expect([await statuses(), await lena.noticeTitles()]).toEqual([['closed', 'cancelled'], []]);
});

test('a push sender that hangs and then fails loses no notice and delays no reservation', async () => {
  await ask();
  await deliver(2);
  let fail;
  jest
    .spyOn(shop.push, 'send')
    .mockImplementationOnce(() => new Promise((_resolve, reject) => (fail = reject)));
  const sweeping = shop.sweep();
  await eventually(() => expect(fail).toBeDefined());

  expect(await outcome(lena.reserve(product))).toBe('ok');
  expect(await lena.get('/notices')).toMatchObject({ unread: 1 });
  fail(new Error('gateway down'));
  await sweeping;
  expect(shop.push.sent).toEqual([]);

  await shop.pass(MINUTE);
  await shop.pass(DAY);
  expect(shop.push.sent.filter(({ userId }) => userId === lena.id)).toMatchObject([
    { title: 'Cedar Hours is back in stock' },
  ]);
});

test('a device registers its token under its own user, and notices can be marked read', async () => {
  await lena.post('/push-tokens', { platform: 'ios', value: 'abc', userId: noor.id });
  expect(shop.push.tokens.get('abc')).toEqual({ platform: 'ios', value: 'abc', userId: lena.id });

  await ask();
  await deliver(1);
  await lena.post('/notices/read');
  expect(await lena.get('/notices')).toMatchObject({ unread: 0, items: [{ readAt: expect.any(String) }] });
});
