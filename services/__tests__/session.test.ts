const user = { id: 'lena', name: 'Lena', role: 'shopper', storeId: null };

const unauthorized = { httpStatus: 401, code: 'unauthorized', message: 'Sign in' };

async function openApp() {
  const load = phone.launch();
  await load('services/launch').openApp();
  return {
    ...load('services/session'),
    ...load('api/client'),
    account: load('stores/account').useAccount.getState,
  };
}

async function signIn({ biometrics = false } = {}) {
  const app = await openApp();
  await app.beginSession({ user, accessToken: 'old', refreshToken: 'secret' });
  if (biometrics) await app.setBiometricSignIn(true);
  return app;
}

beforeEach(() => phone.reset());

test('the refresh token is only in the keychain, and the app opens offline with the last profile', async () => {
  await signIn();
  expect([...phone.storage.values()].join()).not.toMatch(/secret|"old"/);

  const app = await openApp();
  await expect(app.call('GET /me', {})).rejects.toThrow('could not reach');
  expect(app.account()).toMatchObject({ user, phase: 'open', refreshToken: 'secret' });
});

test('calls that meet an expired token share one refresh, and each retries once', async () => {
  const app = await signIn();
  phone.answers['POST /auth/refresh'] = () => ({ accessToken: 'new' });
  phone.answers['GET /me'] = ({ authorization }) => (authorization === 'Bearer new' ? user : unauthorized);
  expect(await Promise.all([1, 2, 3].map(() => app.call('GET /me', {})))).toEqual([user, user, user]);
  expect(phone.sent.filter(({ call }) => call.includes('refresh'))).toHaveLength(1);

  phone.sent = [];
  phone.answers['GET /me'] = () => unauthorized;
  await expect(app.call('GET /me', {})).rejects.toThrow('Sign in');
  expect(phone.sent).toHaveLength(3);
});

test.each([
  [{ httpStatus: 503, code: 'unavailable' }, user],
  [{ httpStatus: 401 }, user],
  [unauthorized, null],
])('a refresh answered with %j leaves %j signed in', async (answer, remaining) => {
  await signIn();
  const app = await openApp();
  phone.answers['POST /auth/refresh'] = () => answer;
  await expect(app.call('GET /me', {})).rejects.toThrow();
  expect(app.account().user).toEqual(remaining);
});

describe('biometric sign-in', () => {
  test('keeps only a protected token, and prompts once at launch however often it refreshes', async () => {
    await signIn({ biometrics: true });
    expect([...phone.keychain.values()]).toMatchObject([{ value: 'secret', requireAuthentication: true }]);

    const app = await openApp();
    Object.assign(phone.answers, {
      'POST /auth/refresh': () => ({ accessToken: 'new' }),
      'GET /me': () => user,
    });
    expect([await app.call('GET /me', {}), phone.prompts]).toEqual([user, 1]);
  });

  test('a cancelled prompt keeps the token for another try', async () => {
    await signIn({ biometrics: true });
    phone.biometrics = 'cancelled';
    const app = await openApp();
    expect(app.account()).toMatchObject({ phase: 'locked', refreshToken: null });

    phone.biometrics = 'work';
    await Promise.all([app.unlockSession(), app.unlockSession()]);
    expect([app.account(), phone.prompts]).toMatchObject([{ phase: 'open', refreshToken: 'secret' }, 2]);
  });

  test('cancelling while turning it on changes nothing', async () => {
    const app = await signIn();
    phone.biometrics = 'cancelled';
    expect(await app.setBiometricSignIn(true)).toBe(false);
    expect((await openApp()).account()).toMatchObject({ phase: 'open', refreshToken: 'secret' });
  });

  test('changed biometrics fall back to the phone code', async () => {
    await signIn({ biometrics: true });
    phone.biometrics = 'changed';
    expect((await openApp()).account()).toMatchObject({ user: null, lastChange: 'expired' });
    expect(phone.keychain.size).toBe(0);
  });
});

test('a reinstall wipes the tokens that outlived the uninstall, with no prompt', async () => {
  await signIn({ biometrics: true });
  phone.storage.clear();
  expect((await openApp()).account().user).toBeNull();
  expect([phone.keychain.size, phone.prompts]).toEqual([0, 0]);
});

test('a storage error is not taken for a reinstall', async () => {
  await signIn();
  phone.storage.set('heartnote.installed', 'x'.repeat(2_000_001));
  expect((await openApp()).account().refreshToken).toBe('secret');
});

test('a sign-out made offline reaches the server later', async () => {
  await (await signIn()).signOut();
  const revoked = new Promise(
    (resolve) => (phone.answers['POST /auth/sign-out'] = ({ body }) => resolve(body) ?? {}),
  );
  await openApp();
  expect(await revoked).toEqual({ refreshToken: 'secret' });
});
