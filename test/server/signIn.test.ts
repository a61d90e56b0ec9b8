import { DAY, HOUR, MINUTE, SECOND } from '@heartnote/domain/durations';
import { apiClient, outcome, tally } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

const phone = '+12015550123';
let shop;
shopForEachTest((made) => ({ shop } = made));

async function askForCode(typed = phone) {
  await shop.guest.post('/auth/code', { phone: typed });
  return shop.sms.last(phone).code;
}
const verify = (code, fields = {}) =>
  shop.guest.post('/auth/verify', { phone, code, name: 'Ada', ...fields });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const bearing = (token) => apiClient(shop.url, async () => ({ authorization: `Bearer ${token}` }));

test('a new number becomes a shopper, whatever role it asks for', async () => {
  const { user, accessToken } = await verify(await askForCode(), { role: 'manager' });
  expect(user).toEqual({
    id: expect.any(String),
    createdAt: expect.any(String),
    phone,
    name: 'Ada',
    role: 'shopper',
    storeId: null,
    biometricEnabled: false,
  });
  expect(await bearing(accessToken).get('/me')).toEqual(user);
});

test('a missing name uses up neither the code nor a try', async () => {
  const code = await askForCode();
  for (const name of [undefined, '', ' ', undefined, undefined, undefined]) {
    expect(await outcome(verify(code, { name }))).toBe('400 name_required');
  }
  expect(await outcome(verify(code))).toBe('ok');
});

test('a code is used once, lasts five minutes, and is replaced by a new one', async () => {
  const used = await askForCode();
  expect(await tally([verify(used), verify(used)])).toEqual({ ok: 1, '400 code_expired': 1 });

  const stale = await askForCode();
  shop.clock.advance(5 * MINUTE);
  expect(await outcome(verify(stale))).toBe('400 code_expired');

  const fresh = await askForCode();
  expect(await outcome(verify(stale === fresh ? otherThan(fresh) : stale))).toBe('400 wrong_code');
});

test('five wrong entries, in any spelling and across resends, lock the number for 15 minutes', async () => {
  let code = await askForCode();
  for (const spelling of ['+1 201 555 0123', '0012015550123', '(+1) 201-555-0123', phone]) {
    expect(await outcome(verify(otherThan(code), { phone: spelling }))).toBe('400 wrong_code');
    shop.clock.advance(30 * SECOND);
    code = await askForCode(spelling);
  }
  expect(await outcome(verify(otherThan(code)))).toBe('429 locked');
  await shop.pass(14 * MINUTE);
  await expect(verify(code)).rejects.toMatchObject({
    code: 'locked',
    message: expect.stringContaining('1 minute'),
  });
  expect(await outcome(askForCode())).toBe('429 locked');

  await shop.pass(MINUTE);
  expect(await outcome(verify(await askForCode()))).toBe('ok');
});

test('simultaneous guesses are all counted', async () => {
  const wrong = otherThan(await askForCode());
  expect(await tally(Array.from({ length: 20 }, () => verify(wrong)))).toEqual({
    '400 wrong_code': 4,
    '429 locked': 16,
  });
});

test('resending waits 30 seconds and stops at six an hour', async () => {
  for (let sent = 0; sent < 6; sent++) {
    await askForCode();
    await expect(askForCode()).rejects.toMatchObject({ code: 'too_soon', resendInSeconds: 30 });
    shop.clock.advance(30 * SECOND);
  }
  await expect(askForCode()).rejects.toMatchObject({
    code: 'too_soon',
    message: expect.stringContaining('an hour'),
  });
  shop.clock.advance(HOUR);
  expect(await outcome(askForCode())).toBe('ok');
});

test('a failed SMS can be asked for again at once', async () => {
  jest.spyOn(shop.sms, 'send').mockRejectedValueOnce(new Error('no credit'));
  expect(await outcome(askForCode())).toBe('502 sms_unavailable');
  expect(await outcome(askForCode())).toBe('ok');
});

test('codes and tokens are stored hashed', async () => {
  const { refreshToken } = await verify(await askForCode());
  const code = await askForCode();
  const rows = await Promise.all(
    ['signInAttempts', 'sessions'].map((it) => shop.db.selectFrom(it).selectAll().execute()),
  );
  for (const secret of [`"${code}"`, refreshToken, phone]) expect(JSON.stringify(rows)).not.toContain(secret);
});

test('an access token lasts 15 minutes, and a refresh token 90 days from its last use', async () => {
  const { accessToken, refreshToken } = await verify(await askForCode());
  const refresh = () => shop.guest.post('/auth/refresh', { refreshToken });
  shop.clock.advance(15 * MINUTE);
  expect(await outcome(bearing(accessToken).get('/me'))).toBe('401 unauthorized');

  for (let round = 0; round < 2; round++) {
    await shop.pass(89 * DAY);
    expect(await outcome(bearing((await refresh()).accessToken).get('/me'))).toBe('ok');
  }
  shop.clock.advance(90 * DAY);
  expect(await outcome(refresh())).toBe('401 unauthorized');
});

test('signing out ends that device only', async () => {
  const [first, second] = [await shop.signIn('Ada', phone), await shop.signIn('Ada', phone)];
  await second.patch('/me', { biometricEnabled: true });
  expect(await first.get('/me')).toMatchObject({ biometricEnabled: false });

  await shop.guest.post('/auth/sign-out', first.session);
  expect(await outcome(first.get('/me'))).toBe('401 unauthorized');
  expect(await outcome(shop.guest.post('/auth/refresh', first.session))).toBe('401 unauthorized');
  expect(await second.get('/me')).toMatchObject({ biometricEnabled: true });
});
