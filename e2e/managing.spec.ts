import { expect, loseNextReply, test } from './support/journey';

test('a week is copied, a copy is edited and another deleted, and an overlap is explained', async ({
  shop,
  store,
  sam,
  phoneOf,
}) => {
  shop.clock.set('2027-01-11T09:00:00Z');
  for (const day of ['04', '05'])
    await store.manager.post('/shifts', {
      staffId: sam.id,
      start: `2027-01-${day}T10:00`,
      end: `2027-01-${day}T18:00`,
    });
  const phone = await phoneOf(store.manager, '/schedule');
  await phone.tab('Team');
  await phone.tap('Copy last week');
  await phone.within('Monday').open('Sam Okafor');
  await phone.type({ Starts: '20:00', Ends: '11' });
  await phone.tap('Save');
  await phone.sees(/already works Tue 12 Jan, 10:00–18:00/);
  await phone.type({ Ends: '1am' });
  await phone.tap('Save');
  await phone.sees('20:00–01:00 · 5 h');

  await phone.within('Tuesday').open('Sam Okafor');
  await phone.tap('Delete shift');
  await phone.tap('Publish 1 draft');
  await phone.sees('No drafts');

  await phone.open('Sam Okafor');
  await phone.tap('Delete shift');
  await phone.sees('Sam is told that Mon 11 Jan, 20:00–01:00 is off.');
  await phone.tap('Delete');
  await phone.tab('My shifts');
  await phone.sees('Nothing is published', 'Plan the week');
});

test('the last manager is kept, and a member is promoted and removed', async ({ store, sam, phoneOf }) => {
  const phone = await phoneOf(store.manager, '/more/team');
  await phone.open('Noor Haddad');
  await phone.choose('Staff');
  await phone.tap('Save');
  await phone.sees(/A store needs a manager/);
  await phone.tap('Not now');

  await phone.open('Sam Okafor');
  await phone.choose('Manager');
  await phone.tap('Save');
  await phone.doesNotSee('Staff');
  await phone.open('Sam Okafor');
  await phone.tap('Remove from the team');
  await phone.tap('Remove');
  await phone.doesNotSee('Sam Okafor');
  expect(await sam.get('/me')).toMatchObject({ role: 'shopper' });
});

test('a correction made after a lost reply is saved, and discarded changes are not', async ({
  store,
  phoneOf,
}) => {
  const phone = await phoneOf(store.manager, '/stock');
  await phone.tap('Add product');
  await phone.type({ Name: 'Lime Hour', House: 'Verde', Price: '420' });
  await loseNextReply(phone.page, '/products');
  await phone.tap('Save');
  await phone.sees(/could not reach the store/);
  await phone.type({ Price: '42' });
  await phone.tap('Save');

  await phone.seesCount('All: 1');
  await phone.open('Lime Hour');
  await phone.tap('Edit product');
  await phone.type({ Price: '1' });
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.sees('$42 No barcode');
});

test('a notice opens its subject, and a product leads to the reservations that hold it', async ({
  store,
  sam,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct();
  await sam.post(`/reservations/${(await lena.reserve(product)).id}/cancel`, { reason: 'missing' });
  await lena.reserve(product, 2);
  const phone = await phoneOf(store.manager, '/more/profile');
  await phone.open('Notices');
  await phone.open(/^1 bottle of Cedar Hours written off/);
  await phone.sees('Written off');
  await phone.open('Lena Park · 2');
  await phone.tap('Mark ready');
  await phone.sees('Collected');
  expect(await store.manager.get('/notices')).toMatchObject({ unread: 0 });
});

test('a shopper cancels one request and a manager closes another', async ({ store, lena, phoneOf }) => {
  for (const name of ['Iris Ink', 'Nettle Tea'])
    await lena.post('/stock-requests', { productId: (await store.addProduct({ name, onHand: 0 })).id });
  const [shopper, manager] = [
    await phoneOf(lena, '/reservations'),
    await phoneOf(store.manager, '/more/requests'),
  ];
  await shopper.tab('Requests');
  await shopper.within('Iris Ink').tap('Cancel');
  await manager.seesCount('Waiting: 1');
  await manager.tap('Close');
  await shopper.sees('Cancelled', 'Closed');
});

test('a long thread opens at its end, and keeps its place when earlier messages load', async ({
  store,
  sam,
  phoneOf,
}) => {
  for (let number = 1; number <= 45; number++) await sam.post('/messages', { text: `Message ${number}` });
  const phone = await phoneOf(store.manager, `/messages/${sam.id}`);
  const message = (number) => phone.page.getByRole('log').getByText(`Message ${number}`, { exact: true });
  await expect(message(45)).toBeInViewport();
  await phone.tap('Show earlier messages');
  await expect(message(1)).toBeAttached();
  await expect(message(16)).toBeInViewport();
});
