import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient, eventually, openLive, outcome } from '../support/client';
import { freshDatabase } from '../support/databases';
import { ROOT, run, spawnServer } from '../support/serverProcess';

const [OWNER, UNREACHABLE] = ['+447400123456', '+447400999999'];

const PROVIDERS = `
import { writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
export const sms = {
  async send(phone, text) {
    await writeFile('last-sms.txt', text);
    await setTimeout(300);
    if (phone === '${UNREACHABLE}') throw new Error('Cannot send "' + text + '" to ' + phone);
  },
};`;

const cwd = mkdtempSync(join(tmpdir(), 'heartnote-'));
const running = [];
let database, settings;

const lastCode = () => /\d{6}/.exec(readFileSync(join(cwd, 'last-sms.txt'), 'utf8'))[0];
const runThere = (args, env) =>
  run('npm', ['run', '--silent', ...args], { cwd, env: { PATH: process.env.PATH, ...env } });

async function start(overrides = {}) {
  const server = await spawnServer(
    { ...settings, ...overrides },
    { cwd: join(cwd, 'server'), entry: 'main.ts' },
  );
  running.push(server);
  return { ...server, ...apiClient(server.url) };
}

beforeAll(async () => {
  const { stdout } = await run('git', ['ls-files', '--cached', '--others', '--exclude-standard', '-z']);
  for (const file of stdout.split('\0').filter((name) => name && existsSync(join(ROOT, name))))
    cpSync(join(ROOT, file), join(cwd, file));
  expect(
    await run('npm', ['ci', '--workspace', 'server', '--omit', 'dev', '--prefer-offline'], { cwd }),
  ).toMatchObject({ code: 0 });
  writeFileSync(join(cwd, 'providers.mjs'), PROVIDERS.replace('last-sms.txt', join(cwd, 'last-sms.txt')));
  database = await freshDatabase({ migrated: false });
  settings = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: 's'.repeat(32),
    PROVIDERS_MODULE: join(cwd, 'providers.mjs'),
  };
}, 300_000);

afterAll(async () => {
  await Promise.all(running.map((server) => server.stop()));
  await database?.drop();
  rmSync(cwd, { recursive: true });
});

test('the server installs without Expo', () => {
  expect(
    ['fastify', 'expo', 'react-native'].map((name) => existsSync(join(cwd, 'node_modules', name))),
  ).toEqual([true, false, false]);
});

test.each([
  [{ TOKEN_SECRET: '' }, 'TOKEN_SECRET is required'],
  [{ TOKEN_SECRET: 'short', PORT: 'eighty' }, /TOKEN_SECRET must have.*\n.*PORT must be a number/],
  [{ PROVIDERS_MODULE: '' }, 'Set PROVIDERS_MODULE'],
])('with %j it refuses to start, and says why', async (overrides, message) => {
  const { code, output } = await runThere(['start', '--workspace', 'server'], { ...settings, ...overrides });
  expect([code, output.includes('    at ')]).toEqual([1, false]);
  expect(output).toMatch(message);
});

test('two servers migrate at once, serve a reservation, keep secrets out of logs, stop gracefully, and restore', async () => {
  const [first, second] = await Promise.all([start(), start()]);
  const details = [
    '--name',
    'North',
    '--address',
    '1 High St',
    '--phone',
    OWNER,
    '--timezone',
    'Europe/London',
    '--currency',
    'GBP',
  ];
  expect(
    await runThere(
      ['operator', '--', 'create-store', ...details, '--manager-name', 'Noor', '--manager-phone', OWNER],
      settings,
    ),
  ).toMatchObject({ code: 0 });

  await first.post('/auth/code', { phone: OWNER });
  const secrets = [OWNER.slice(3), UNREACHABLE.slice(3), lastCode()];
  const { accessToken, refreshToken, user } = await second.post('/auth/verify', {
    phone: OWNER,
    code: lastCode(),
  });
  const managerOn = ({ url }) => apiClient(url, async () => ({ authorization: `Bearer ${accessToken}` }));
  const product = await managerOn(first).post('/products', {
    name: 'Lime Hour',
    house: 'Verde',
    price: '42',
    onHand: 3,
  });
  const hold = await managerOn(second).post('/reservations', { productId: product.id, qty: 2 });
  expect(await managerOn(first).items(`/pickups?q=${OWNER.slice(1)}`)).toEqual([hold]);

  expect(await outcome(first.post('/dev/login', { phone: OWNER }))).toBe('404 not_found');
  expect(await outcome(managerOn(first).post('/assistant', { storeId: user.storeId, text: 'Hello' }))).toBe(
    '502 assistant_unavailable',
  );

  await openLive(first.url, { storeId: user.storeId, accessToken });
  await once(
    connect(new URL(second.url).port, '127.0.0.1').on('error', () => {}),
    'connect',
  );
  const inFlight = outcome(first.post('/auth/code', { phone: UNREACHABLE }));
  await eventually(() => expect(secrets).not.toContain(lastCode()));
  expect(await Promise.all([first.stop(), second.stop(), inFlight])).toEqual([0, 0, '502 sms_unavailable']);

  const logs = (first.output() + second.output()).replace(/"(time|responseTime|pid)":[\d.]+/g, '');
  expect(logs).toContain('the SMS sender failed');
  expect(
    [...secrets, lastCode(), accessToken, refreshToken].filter((secret) => logs.includes(secret)),
  ).toEqual([]);

  const dump = join(cwd, 'heartnote.dump');
  expect(await run('pg_dump', ['--format=custom', '--file', dump, database.url])).toMatchObject({ code: 0 });
  await database.drop();
  database = await freshDatabase({ migrated: false });
  expect(await run('pg_restore', ['--no-owner', '--dbname', database.url, dump])).toMatchObject({ code: 0 });
  expect(await runThere(['operator', '--', 'check-stock'], { DATABASE_URL: database.url })).toMatchObject({
    code: 0,
  });
  const restored = await start({ DATABASE_URL: database.url });
  expect(await managerOn(restored).post(`/reservations/${hold.id}/collect`)).toMatchObject({
    status: 'collected',
  });
}, 120_000);
