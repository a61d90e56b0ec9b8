import { MINUTE } from '@heartnote/domain/durations';
import { signInByCode } from './support/hands';
import { expect, test } from './support/journey';

test.beforeEach(({ store }) => store.addProduct());

test('check 1: a new number signs in, becomes a shopper and sees Shop', async ({ shop, phoneOf }) => {
  const phone = await phoneOf(null);
  await phone.tap('Sign in');
  await phone.type({ 'Phone number': '201 555 0123' });
  await phone.tap('Send code');
  await phone.sees('Start with the country code, such as +1 or +44');

  await signInByCode(phone, shop, '00 1 (201) 555-0123', 'Ada Byron');
  await expect(phone.page.getByRole('tab', { name: 'Shop', selected: true })).toBeVisible();
  await phone.page.reload();
  await phone.tab('Profile');
  await phone.sees('Ada Byron', '+1 201 555 0123', 'Shopper');
});

test('five wrong codes show the lock message', async ({ shop, phoneOf }) => {
  const phone = await phoneOf(null, '/sign-in');
  await phone.type({ 'Phone number': '+12015550123' });
  await phone.tap('Send code');
  await expect(phone.button(/^Resend in \d+ s$/)).toBeDisabled();
  const wrong = shop.sms.last().code === '111111' ? '222222' : '111111';
  for (const answer of [
    /4 tries left/,
    /3 tries left/,
    /2 tries left/,
    /1 try left/,
    /locked for 15 minutes/,
  ]) {
    await phone.type({ Code: wrong });
    await phone.sees(answer);
  }
});

test('an expired access token is renewed unseen; a revoked session returns to Sign in', async ({
  shop,
  lena,
  phoneOf,
}) => {
  const phone = await phoneOf(lena, '/profile');
  await phone.tap('Edit name');
  shop.clock.advance(16 * MINUTE);
  await phone.type({ Name: 'Lena Kim' });
  await phone.tap('Save');
  await phone.sees('Lena Kim');

  await shop.guest.post('/auth/sign-out', lena.session);
  await phone.sees('Confirm it is you with a new code');
  await signInByCode(phone, shop, lena.phone);
  await phone.sees('Cedar Hours');
});

test('biometric sign-in unlocks, waits after a cancelled prompt, and falls back when biometrics change', async ({
  lena,
  phoneOf,
}) => {
  const phone = await phoneOf(lena, '/profile');
  await phone.flip('Biometric sign-in');
  await expect.poll(() => lena.get('/me')).toMatchObject({ biometricEnabled: true });

  await phone.dev('Are cancelled');
  await phone.page.reload();
  await phone.sees('Heartnote is locked');
  await phone.dev('Work');
  await phone.tap('Try again');
  await phone.sees('Lena Park');

  await phone.dev('Have changed');
  await phone.page.reload();
  await phone.sees('Confirm it is you with a new code');
});

test('after sign-out, the next person sees nothing of the last', async ({ shop, store, lena, phoneOf }) => {
  const hold = await lena.reserve(await store.addProduct({ name: 'Iris Ink' }));
  await lena.post('/assistant', { storeId: store.id, text: 'A secret present' });
  const phone = await phoneOf(store.manager, '/stock');
  await phone.sees('1 reserved');

  async function signOutLeavingNoTrace() {
    await phone.tap('Sign out');
    await phone.sees('Sign out?');
    await phone.tap('Sign out');
    await phone.sees('Shop as guest');
    const traces = new RegExp(`Lena|Noor|${hold.code}|onHand|secret|unsent draft|Token`);
    await expect
      .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage) + document.body.innerHTML))
      .not.toMatch(traces);
    await phone.tap('Sign in');
  }

  await phone.tab('More');
  await phone.open('Profile');
  await signOutLeavingNoTrace();
  await signInByCode(phone, shop, lena.phone);
  await phone.tab('Assistant');
  await phone.sees('A secret present');
  await phone.type({ 'Ask about a scent': 'unsent draft' });
  await phone.tab('Profile');
  await signOutLeavingNoTrace();

  await signInByCode(phone, shop, '+12015550123', 'Omar');
  await phone.tab('Reservations');
  await phone.sees('Nothing reserved yet');
  await phone.tab('Assistant');
  await phone.sees('What are you after?');
  await expect(phone.field('Ask about a scent')).toHaveValue('');
});

test('deleting an account says what stays, and releases its holds', async ({
  shop,
  store,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct();
  await lena.reserve(product, 2);
  const phone = await phoneOf(lena, '/profile');
  await phone.tap('Delete account');
  await phone.sees(/time records stay/);
  await phone.tap('Delete account');
  await phone.sees('Shop as guest');
  expect(await shop.counters(product)).toBe('5/0');
});

test('the tabs follow a change of role with no restart', async ({ store, lena, phoneOf }) => {
  const phone = await phoneOf(lena);
  await phone.sees('Cedar Hours');
  const becomes = (role) => store.manager.post('/team', { phone: lena.phone, name: lena.name, role });
  await becomes('manager');
  await phone.tab('More');
  await phone.open('Team');
  await phone.sees('Noor Haddad');

  await becomes('staff');
  await phone.sees('Staff · Mill Street');
  await phone.doesNotSee('Team');

  await store.manager.delete(`/team/${lena.id}`);
  await phone.sees('Shop', 'Cedar Hours');
});
