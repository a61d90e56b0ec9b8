import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOLD_STATUSES } from '@heartnote/domain/holds';
import { availabilityOf } from '@heartnote/domain/stock';
import { seedIfEmpty } from '../../dev/server/demo/seed';
import { TEST_LOGINS } from '../../dev/testLogins';
import { outcome } from '../support/client';
import { operator, ROOT, run } from '../support/serverProcess';
import { openShop } from '../support/shop';

let shop;
beforeEach(async () => (shop = await openShop()));
afterEach(() => shop.close());

test.each(['dev', 'test'])(
  'with PostgreSQL unreachable, npm run %s prints the address and one remedy',
  async (script) => {
    const emptyFolder = await mkdtemp(join(tmpdir(), 'heartnote-'));
    const env = { ...process.env, DATABASE_URL: `postgres:///shop?host=${emptyFolder}` };
    const { code, output } = await run('npm', ['run', '--silent', script], { env });
    await rm(emptyFolder, { recursive: true });
    expect([code, ...output.trim().split('\n')]).toEqual([
      1,
      `Cannot connect to PostgreSQL at ${emptyFolder}:5432.`,
      expect.stringMatching(/^Set DATABASE_URL/),
    ]);
  },
);

test.each(['2027-01-11T05:10:00Z', '2027-03-14T15:00:00Z', '2027-11-07T03:55:00Z'])(
  'the demo data made at %s is whole, and its team can clock in',
  async (now) => {
    shop.clock.set(now);
    await Promise.all([seedIfEmpty(shop.context), seedIfEmpty(shop.context)]);
    const [store, ...others] = await shop.guest.items('/stores');
    const stock = await shop.guest.items(`/stock?storeId=${store.id}`);
    expect([
      others.length,
      stock.length,
      new Set(stock.map(({ available }) => availabilityOf(available))).size,
    ]).toEqual([1, 60, 3]);

    for (const login of ['manager', 'staff', 'colleague']) {
      const member = await shop.signIn(undefined, TEST_LOGINS[login].phone);
      expect(new Set((await member.items('/pickups')).map(({ status }) => status))).toEqual(
        new Set(HOLD_STATUSES),
      );
      expect(
        await outcome(
          member.post('/time-entries', {
            type: 'clock_in',
            at: now,
            lat: store.lat,
            lng: store.lng,
            accuracyM: 9,
          }),
        ),
      ).toBe('ok');
    }
  },
);

test('the operator previews, imports and exports a catalogue, and is told of mistakes plainly', async () => {
  const run = (...args) => operator(shop.database.url, ...args);
  const file = join(ROOT, 'test/fixtures/import/web-shop.csv');
  await Promise.all([shop.addStore(), shop.addStore({ name: 'South' })]);

  expect(await run('import', file)).toMatchObject({
    code: 1,
    output: expect.stringMatching(/^Choose a store with --store: .*\n$/),
  });
  expect((await run('import', file, '--store', 'south', '--dry-run')).output).toContain(
    'Row 5, Casa Verde Lime Hour: New · 12 in stock',
  );
  expect(await run('import', file, '--store', 'south')).toMatchObject({
    code: 0,
    output: '3 created, 0 updated, 0 unchanged.\n',
  });
  expect((await run('export', '--store', 'South')).output).toContain(
    readFileSync(file.replace('web-shop', 'clean'), 'utf8').split('\n')[1],
  );
});
