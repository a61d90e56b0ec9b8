import { HOUR } from '@heartnote/domain/durations';
import { asCsv, generateCatalogue } from '../test/support/generatedCatalogue';
import { spawnServer } from '../test/support/serverProcess';
import { signInByCode } from './support/hands';
import { expect, loseNextReply, test, withoutSocket } from './support/journey';

test('check 2 and 3: reserving 2 of 5 leaves 3 and Low, and cancelling gives them back', async ({
  shop,
  store,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 5 });
  const phone = await phoneOf(lena);
  await phone.open('Cedar Hours');
  await phone.tap('More');
  await phone.button('Reserve · $256').dblclick();
  await phone.sees('Reserved', '2 × 50 ml', '$256');
  await phone.tap('Back');
  await phone.sees('Low · 3 left', 'You have 2 bottles reserved');
  expect(await shop.counters(product)).toBe('5/2');

  await phone.tap('Back');
  await phone.tab('Reservations');
  await phone.sees('Pending', '1 of 5');
  await phone.tap('Cancel');
  await phone.tap('Cancel reservation');
  await phone.sees('Cancelled', 'You cancelled it');
  await phone.tap('Reserve again');
  await phone.sees('In stock · 5 left');
});

test('reserved on one phone, made ready and handed over on another, with no refresh', async ({
  shop,
  store,
  sam,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 4 });
  const [counter, shopper] = [
    await phoneOf(sam, '/more/pickups'),
    await phoneOf(lena, `/product/${product.id}`),
  ];
  await counter.sees('Nothing to prepare');
  await shopper.tap('Reserve · $128');
  await shopper.tap('View reservation');
  await shopper.sees('Pending');

  await counter.within('Lena Park').tap('Mark ready');
  await shopper.sees('Ready for pickup', /^(2 d 23 h|3 d) left/, 'Call the store');
  await shopper.doesNotSee('Cancel reservation');

  await counter.tab('Ready');
  await counter.tap('Collected');
  await counter.tap('Confirm collected');
  await shopper.sees('We hope that you love it');
  await counter.seesCount('Done: 1');
  await shopper.page.goBack();
  await shopper.sees('Low · 3 left');
  expect(await shop.counters(product)).toBe('3/0');
});

for (const [how, prepare] of [['over the socket'], ['with the socket down', withoutSocket]]) {
  test(`a watching guest sees In stock, Low, In stock ${how}`, async ({ store, lena, phoneOf }) => {
    const product = await store.addProduct({ onHand: 4 });
    const guest = await phoneOf(null, `/product/${product.id}`, { prepare });
    await guest.sees('In stock · 4 left');
    const hold = await lena.reserve(product);
    await guest.sees('Low · 3 left');
    await lena.post(`/reservations/${hold.id}/cancel`);
    await guest.sees('In stock · 4 left');
  });
}

test('the app catches up by itself after the server is killed, and after the database is cut', async ({
  shop,
  store,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 3 });
  const settings = { DATABASE_URL: shop.database.url };
  let server = await spawnServer(settings);
  try {
    const phone = await phoneOf(lena, `/product/${product.id}`, { apiUrl: server.url });
    await phone.sees('Low · 3 left');
    await server.stop('SIGKILL');
    await lena.reserve(product);
    server = await spawnServer({ ...settings, PORT: new URL(server.url).port });
    await phone.sees('Low · 2 left');

    await shop.database.cutConnections();
    await expect(() => lena.reserve(product)).toPass();
    await phone.sees('Low · 1 left');
    await phone.tap('Reserve · $128');
    await phone.sees('Reserved');
    await phone.page.context().close();
  } finally {
    await server.stop();
  }
});

test('a guest who signs in to reserve returns to the product and the quantity', async ({
  shop,
  store,
  phoneOf,
}) => {
  await store.addProduct({ onHand: 2 });
  const phone = await phoneOf(null);
  await phone.tap('Shop as guest');
  await phone.open('Cedar Hours');
  await phone.tap('More');
  await expect(phone.button('More')).toBeDisabled();
  await phone.tap('Reserve · $256');
  await phone.tap('Sign in');
  await signInByCode(phone, shop, '+1 201 555 0123', 'Ada');
  await phone.tap('Reserve · $256');
  await phone.sees('Reserved');
  await phone.tap('Keep shopping');
  await phone.sees('Out');
});

test('a lost reply, then another tap, gives the same hold', async ({ shop, store, lena, phoneOf }) => {
  const product = await store.addProduct({ onHand: 5 });
  const phone = await phoneOf(lena, `/product/${product.id}`);
  await loseNextReply(phone.page, '/reservations');
  await phone.tap('More');
  await phone.tap('Reserve · $256');
  await phone.sees(/could not reach the store/);
  await phone.tap('Reserve · $256');
  await phone.sees('Reserved');
  expect(await shop.counters(product)).toBe('5/2');
});

test('a shopper who is beaten to it sees "Stock just changed" and the new stock', async ({
  shop,
  store,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 3 });
  const phone = await phoneOf(lena, `/product/${product.id}`);
  await phone.tap('More');
  await phone.page.route('**/reservations', async (route) => {
    if (route.request().method() === 'POST') await (await shop.signIn('Omar')).reserve(product, 2);
    await route.continue();
  });
  await phone.tap('Reserve · $256');
  await phone.sees('Stock just changed', 'Low · 1 left', 'Reserve · $128');
});

test('offline and after a restart, the catalogue and the pass open, and Reserve is disabled', async ({
  shop,
  store,
  sam,
  lena,
  phoneOf,
}) => {
  const hold = await lena.reserve(await store.addProduct());
  await sam.post(`/reservations/${hold.id}/ready`);
  const phone = await phoneOf(lena);
  await phone.sees('In stock');
  const isSaved = (code) =>
    ['"ready"', code, 'perfumes', 'available'].every((it) => Object.values(localStorage).join().includes(it));
  await phone.page.waitForFunction(isSaved, hold.code);

  await phone.page.route(`${shop.url}/**`, (route) => route.abort());
  await phone.page.reload();
  await phone.sees(/Last updated \d\d:\d\d$/);
  await phone.open('Cedar Hours is ready');
  await phone.sees(`${hold.code.slice(0, 3)} ${hold.code.slice(3)}`);
  await phone.tap('Back');
  await phone.open('Maison Orle Cedar Hours');
  await phone.sees('Connect to the internet to reserve.');
  await expect(phone.button('Reserve · $128')).toBeDisabled();

  await phone.page.unrouteAll();
  await expect(phone.button('Reserve · $128')).toBeEnabled();
});

test('search forgives a slip, filters narrow, and the chosen store is remembered', async ({
  shop,
  store,
  phoneOf,
}) => {
  const south = await shop.addStore({ name: 'South', currency: 'EUR' });
  const iris = { name: 'Iris Ink', family: 'Powdery', barcode: '012345678905', notesHeart: ['Iris'] };
  await Promise.all([
    store.addProduct({ notesHeart: ['Iris'] }),
    store.addProduct({ ...iris, onHand: 0 }),
    south.addProduct(iris),
  ]);
  await store.addProduct({ name: 'Rose à Minuit', family: 'Floral' });
  const phone = await phoneOf(null, '/shop');

  await phone.type({ 'Name, house or note': 'rose a minut' });
  await phone.sees('Rose à Minuit');
  await phone.doesNotSee('Iris Ink');
  await phone.choose('Woody');
  await phone.tap('Show everything');
  await phone.tap('Filters');
  await phone.choose('Iris');
  await phone.sees('Show 2');
  await phone.flip('In stock only');
  await phone.sees('Show 1');
  await phone.tap('Reset');
  await phone.tap('Show 3');

  await phone.open('Iris Ink');
  await phone.open('South has 5');
  await phone.sees('Pick up at South', 'Reserve · €128');
  await phone.page.goto('/shop');
  await phone.tap('Store: Mill Street');
  await phone.open('South');
  await phone.page.reload();
  await phone.sees('South', '€128');
});

test('a long shelf draws only what is in view, keeps its place under a product, and starts a search at the top', async ({
  store,
  phoneOf,
}) => {
  await store.manager.post('/products/import', asCsv(generateCatalogue(600)));
  const phone = await phoneOf(null, '/shop');
  const tileAt = (y) =>
    phone.page.evaluate(
      (top) => document.elementFromPoint(100, top).closest('button')?.children[1].textContent,
      y,
    );
  await phone.sees('In stock');
  await phone.page.mouse.move(100, 400);
  await phone.page.mouse.wheel(0, 9000);
  await expect.poll(() => tileAt(400)).toMatch(/Été/);
  const opened = await tileAt(400);

  await phone.page.mouse.click(100, 400);
  await phone.sees('Similar, in stock');
  await expect
    .poll(() => phone.page.evaluate(() => document.elementFromPoint(195, 150).closest('svg')?.textContent))
    .toMatch(/^[A-Z]{2}$/);
  await phone.tap('Back');
  await expect.poll(() => tileAt(400)).toBe(opened);
  expect(await phone.page.locator('svg').count()).toBeLessThan(60);

  await phone.type({ 'Name, house or note': 'woody' });
  await expect.poll(() => tileAt(250)).toMatch(/Distant.*Woody/);
});

test('staff find holds, hand over fewer, cancel with a reason and put back', async ({
  shop,
  store,
  sam,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 9 });
  const [omar, mei] = [await shop.signIn('Omar Reyes'), await shop.signIn('Mei Tanaka')];
  await Promise.all([lena.reserve(product, 2), omar.reserve(product, 3)]);
  await sam.post(`/reservations/${(await mei.reserve(product)).id}/ready`);
  await shop.pass(72 * HOUR);
  const [counter, shopper] = [await phoneOf(sam), await phoneOf(lena, '/reservations')];

  await counter.open('2 pickups to prepare');
  await counter.tab('Put back');
  await counter.tap('1 bottle back on the shelf');
  await counter.sees('Nothing to put back');

  await counter.type({ 'Code, name or phone': omar.phone.slice(-4) });
  await counter.doesNotSee(/Lena Park/);
  await counter.tap('More actions');
  await counter.tap('Hand over fewer');
  await counter.sees('$256');
  await counter.tap('Confirm collected');

  await counter.type({ 'Code, name or phone': 'lena' });
  await counter.within('Lena Park').tap('More actions');
  await counter.tap('Cancel with a reason');
  await counter.choose('Damaged');
  await counter.tap('Fewer');
  await counter.tap('Cancel reservation');
  await shopper.sees('Sorry, it was damaged in the store');
  expect(await shop.counters(product)).toBe('6/0');

  await counter.tab('More');
  await counter.sees('Guidelines');
});
