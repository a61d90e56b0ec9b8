import { signInByCode } from './support/hands';
import { expect, loseNextReply, test, withoutSocket } from './support/journey';

test('check 5: the cards for a woody scent are live, in stock, and follow the guest at sign-in', async ({
  shop,
  store,
  lena,
  phoneOf,
}) => {
  const cedar = await store.addProduct({ onHand: 4, notesHeart: ['Cedar'] });
  await store.addProduct({ name: 'Birch Smoke' });
  await store.addProduct({ name: 'Pivoine', family: 'Floral' });
  await store.addProduct({ name: 'Oud Vespers', onHand: 0 });
  const phone = await phoneOf(null, '/assistant');
  await phone.type({ 'Ask about a scent': 'I would like a woody scent' });
  await phone.tap('Send');
  await phone.sees(/goes to an AI model/);
  await phone.tap('Continue');

  const cards = phone.page.getByRole('log').getByRole('button', { name: 'Maison Orle' });
  await expect(cards).toHaveText([/Cedar Hours.*In stock/, /Birch Smoke/]);
  await lena.reserve(cedar);
  await expect(cards.first()).toContainText('Low');
  await cards.first().click();
  await phone.tap('Ask the assistant about it');
  await phone.sees('Cedar Hours is by Maison Orle. It moves into cedar.');

  await phone.tab('Profile');
  await phone.tap('Sign in');
  await signInByCode(phone, shop, lena.phone);
  await phone.tab('Assistant');
  await phone.tap('Report this reply');
  await phone.tap('Report');
  await phone.sees('Reported to the store');
  await phone.tap('Clear history');
  await phone.tap('Clear');
  await phone.tap('What do top and base notes mean?');
  await phone.sees(/^Top notes are what you smell/);
  await phone.doesNotSee('I would like a woody scent');
});

test('when the assistant fails, the message is kept and can be resent, even after a restart', async ({
  shop,
  store,
  lena,
  phoneOf,
}) => {
  await store.addProduct({ notesBase: ['Vetiver'] });
  const { model } = shop.context;
  shop.context.model = undefined;
  const phone = await phoneOf(lena, '/assistant');
  await phone.type({ 'Ask about a scent': 'a'.repeat(501) });
  await phone.sees('501 of 500 characters. Shorten it to send');
  await phone.type({ 'Ask about a scent': 'What is vetiver?' });
  await phone.tap('Send');
  await phone.tap('Continue');
  await phone.sees('The assistant is unavailable, try again');

  shop.context.model = model;
  await phone.page.reload();
  await phone.tap('Resend');
  await phone.sees(/^Vetiver is a grass root.*Cedar Hours/);
  await phone.doesNotSee('Resend');
  expect(await lena.items('/assistant')).toHaveLength(2);
});

for (const [how, prepare] of [['over the socket'], ['with the socket down', withoutSocket]]) {
  test(`check 11: a message shows as unread, and the reply arrives within 5 s, ${how}`, async ({
    store,
    sam,
    phoneOf,
  }) => {
    const [staff, manager] = [
      await phoneOf(sam, '/messages', { prepare }),
      await phoneOf(store.manager, '/messages', { prepare }),
    ];
    await staff.type({ 'Write a message': 'We are out of <b>blotters</b>' });
    await staff.tap('Send');
    await manager.tap('Sam Okafor, 1 unread');
    await manager.sees('We are out of <b>blotters</b>');
    await manager.type({ 'Write a message': 'On order' });
    await manager.tap('Send');
    await expect(staff.page.getByRole('log')).toContainText('On order', { timeout: 5000 });
    await staff.sees(/· Read$/, /^Noor Haddad · Today/);
  });
}

test('a message that failed is sent once by Retry', async ({ sam, phoneOf }) => {
  const phone = await phoneOf(sam, '/messages');
  await phone.type({ 'Write a message': 'Running late' });
  await phone.setOffline(true);
  await phone.tap('Send');
  await phone.sees('Not sent');
  await phone.setOffline(false);
  await loseNextReply(phone.page, '/messages');
  await phone.tap('Retry');
  await phone.sees(/^Today/);
  await phone.doesNotSee('Retry');
  expect(await sam.items('/messages')).toHaveLength(1);
});

test('a manager writes and edits a guideline, which staff can find but not edit', async ({
  store,
  sam,
  phoneOf,
}) => {
  await store.manager.post('/guidelines', { title: 'Spills', body: 'Use the kit.' });
  const [manager, staff] = [
    await phoneOf(store.manager, '/more/guidelines'),
    await phoneOf(sam, '/more/guidelines'),
  ];
  await manager.tap('Add guideline');
  await manager.type({ Title: 'Opening', Guideline: 'Lights first.' });
  await manager.tap('Save');
  await manager.open('Opening');
  await manager.tap('Edit');
  await manager.type({ Guideline: 'Shutters first.' });
  await manager.tap('Save');

  await staff.type({ 'Search the guidelines': 'shuters' });
  await staff.open('Opening');
  await staff.sees('Shutters first.');
  await staff.doesNotSee('Spills');
  await expect(staff.page.getByRole('button', { name: /Edit|Add guideline/ })).toHaveCount(0);

  await manager.tap('Edit');
  await manager.tap('Delete guideline');
  await manager.tap('Delete');
  await staff.sees('Nothing matches');
  await staff.page.goto('/manage/guideline');
  await staff.sees('Hello, Sam');
});
