import * as fc from 'fast-check';
import { apiClient, outcome, tally } from '../support/client';
import { callWith, ENDPOINTS } from '../support/endpoints';
import { sampleCalls } from '../support/sampleCalls';
import { spawnServer } from '../support/serverProcess';
import { openShop } from '../support/shop';

const AWKWARD = [
  ...[null, true, [], [null], {}, { toString: 1 }, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 1e-320],
  ...['', ' ', '\0', '\ud800', "'; drop table users; --", '%', '__proto__', '9'.repeat(20), 'é'.repeat(1000)],
  ...[
    '0000-00-00',
    '2027-02-30',
    '2999-12-31T23:59:59.9999999-23:59',
    '2027-01-11T10:00Z',
    '2027-03-28T01:30',
  ],
];

let shop, store, manager, samples;

beforeAll(async () => {
  shop = await openShop();
  store = await shop.addStore();
  manager = store.manager;
  const [staff, colleague, shopper] = [
    await store.addMember('Sam'),
    await store.addMember('Priya'),
    await shop.signIn('Lena'),
  ];
  samples = sampleCalls({ shop, store, manager, staff, colleague, shopper });
});
afterAll(() => shop.close());

const takingInput = Object.keys(ENDPOINTS).filter((name) =>
  ['params', 'query', 'body'].some((part) => ENDPOINTS[name][part]),
);

test.each(takingInput)('%s never answers malformed input with a 500', async (name) => {
  const contract = ENDPOINTS[name];
  const values = [
    ...AWKWARD,
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: name.length, numRuns: 5 }),
  ];
  const failures = [];
  for (const part of ['params', 'query', 'body']) {
    for (const field of Object.keys(contract[part]?.shape ?? {})) {
      const sample = (await samples[name]?.()) ?? {};
      for (const value of values) {
        const sent =
          part === 'body'
            ? value
            : (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
        const result = await outcome(
          callWith(manager, contract, { ...sample, [part]: { ...sample[part], [field]: sent } }),
        );
        if (!/^(ok|4\d\d [a-z_]+)$/.test(result) || result.endsWith('undefined'))
          failures.push([field, value, result]);
      }
    }
  }
  expect(failures).toEqual([]);
});

test('any file at all is imported or refused, never a 500', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom('"', '\0', '1', '1e99', '9'.repeat(30), ''),
  );
  const file = fc.array(fc.array(cell, { maxLength: 7 }), { maxLength: 6 });
  for (const [index, rows] of fc.sample(file, { seed: 3, numRuns: 150 }).entries()) {
    const text = `${index % 4 ? 'name,house,price,size,ean,qty\n' : ''}${rows.map((row) => row.join()).join('\n')}`;
    expect(await outcome(manager.post('/products/import', Buffer.from(text)))).toMatch(/^(ok|400 invalid)$/);
  }
});

test.each([
  ['broken JSON', '/guidelines', 'application/json', '{"title":', '400 invalid'],
  ['a poisoned prototype', '/guidelines', 'application/json', '{"__proto__":{}}', '400 invalid'],
  ['another media type', '/guidelines', 'image/png', 'x', '400 invalid'],
  ['a broken address', '/guidelines/%E0', 'application/json', '{}', '400 invalid'],
  ['JSON where a file belongs', '/products/import', 'application/json', '{}', '400 invalid'],
  ['an oversized body', '/guidelines', 'application/json', `"${'x'.repeat(110_000)}"`, '413 too_large'],
  ['an oversized file', '/products/import', 'text/csv', 'x'.repeat(21 * 2 ** 20), '413 too_large'],
])('%s is refused with a code', async (_name, url, type, payload, expected) => {
  const response = await shop.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { ...(await manager.headers()), 'content-type': type },
  });
  expect(`${response.statusCode} ${response.json().code}`).toBe(expected);
});

test('the limit for an address suits a full shop, holds across servers, and trusts only a configured proxy', async () => {
  const settings = {
    DATABASE_URL: shop.database.url,
    CODES_PER_ADDRESS_PER_HOUR: '',
    DATABASE_POOL_SIZE: '3',
  };
  const behindProxy = { ...settings, TRUSTED_PROXIES: '127.0.0.1' };
  const servers = await Promise.all([behindProxy, behindProxy, settings].map((env) => spawnServer(env)));
  let serial = 0;
  const askFrom = (address, { url }) =>
    apiClient(url, async () => ({ 'x-forwarded-for': address })).post('/auth/code', {
      phone: `+4474007${String(++serial).padStart(5, '0')}`,
    });
  const crowd = (addressOf, serverOf) =>
    tally(Array.from({ length: 125 }, (_, at) => askFrom(addressOf(at), serverOf(at))));

  try {
    const capped = { ok: 120, '429 too_soon': 5 };
    expect(
      await crowd(
        (at) => `2001:db8::${at}`,
        (at) => servers[at % 2],
      ),
    ).toEqual(capped);
    expect(await outcome(askFrom('203.0.113.9', servers[0]))).toBe('ok');
    await shop.db.deleteFrom('allowances').execute();
    expect(
      await crowd(
        (at) => `203.0.113.${at}`,
        () => servers[2],
      ),
    ).toEqual(capped);
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
  }
});
