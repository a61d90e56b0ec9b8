import { generateCatalogue } from '../../test/support/generatedCatalogue';

async function keptAfterRestart(entries) {
  let load = phone.launch();
  for (const [queryKey, data, offline = true] of entries) {
    await load('services/cache/queryClient').queryClient.fetchQuery({
      queryKey,
      queryFn: () => data,
      meta: { offline },
      gcTime: Infinity,
    });
    await load('services/cache/offlineCopy').saveOfflineCopy(queryKey[0]);
  }
  load = phone.launch();
  await load('services/cache/offlineCopy').restoreOfflineCopy();
  return entries.map(([queryKey]) => load('services/cache/queryClient').queryClient.getQueryData(queryKey));
}

function shelfOf(count) {
  const perfumes = generateCatalogue(count);
  const levels = Object.fromEntries(
    perfumes.map(({ id }) => [id, { available: 12, version: 1000, onHand: 14, reserved: 2 }]),
  );
  return [
    [['catalogue', 'north'], { etag: 'a', perfumes }],
    [['account', 'stock', 'north'], levels],
  ];
}

beforeEach(() => phone.reset());

test("a 5,000-product catalogue reopens whole within Android's limits, leaving room for the clock queue", async () => {
  const shelf = shelfOf(5000);
  const otherStore = [['catalogue', 'south'], shelf[0][1]];
  expect(
    JSON.stringify(await keptAfterRestart([otherStore, ...shelf])) ===
      JSON.stringify([null, shelf[0][1], shelf[1][1]]),
  ).toBe(true);
  expect(phone.storedBytes()).toBeLessThan(4_000_000);
});

test('a larger one reopens without its descriptions, and is fetched whole next time', async () => {
  const [{ etag, perfumes }] = await keptAfterRestart(shelfOf(8000));
  expect([etag, perfumes.length, perfumes[0].description]).toEqual([undefined, 8000, '']);
});

test('only what is marked for offline use is written to the phone', async () => {
  expect(
    await keptAfterRestart([
      [['account', 'chat'], 'private', false],
      [['account', 'reservations'], 'pass'],
    ]),
  ).toEqual([undefined, 'pass']);
});

test('a stock event is not undone by an older event, or by a read that began before it', async () => {
  const load = phone.launch();
  const { fetchLevels, applyLevel } = load('services/cache/stockLevels');
  phone.answers['GET /stock'] = () => {
    for (const version of [7, 6]) applyLevel('north', { productId: 'cedar', available: version, version });
    return { items: [{ productId: 'cedar', available: 5, version: 5 }] };
  };
  expect(await fetchLevels('north')).toEqual({ cedar: { available: 7, version: 7 } });
});
