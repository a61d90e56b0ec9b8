import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../support/client';
import { operator, spawnServer } from '../support/serverProcess';
import { metresAway, openShop } from '../support/shop';

const ROUNDS = 20;

test(`under load, ${ROUNDS} killed servers and ${ROUNDS} cuts of the database lose and double nothing`, async () => {
  const shop = await openShop({ DATABASE_POOL_SIZE: '2' });
  const store = await shop.addStore();
  const products = [await store.addProduct({ onHand: 100_000 }), await store.addProduct({ onHand: 100_000 })];
  const start = () =>
    spawnServer({ DATABASE_URL: shop.database.url, DATABASE_POOL_SIZE: '5', LOG_LEVEL: 'silent' });
  const servers = await Promise.all([start(), start()]);
  const acknowledged = { reservations: [], timeEntries: [], staffMessages: [] };
  const tallies = { retries: 0, collected: 0, calls: 0 };
  let isRunning = true;

  /** As the app does: the same call again, until some server answers it. */
  async function insist(person, path, body) {
    for (;;) {
      try {
        return await apiClient(servers[tallies.calls++ % 2].url, person.headers).post(path, body);
      } catch (error) {
        if (error.httpStatus && error.httpStatus !== 503) throw error;
        tallies.retries += 1;
        await sleep(20);
      }
    }
  }
  async function create(table, person, path, body) {
    const record = await insist(person, path, { ...body, id: randomUUID() });
    acknowledged[table].push(record.id);
    return record;
  }

  async function keepShopping(shopper, product) {
    for (let turn = 0; isRunning; turn++) {
      const { id } = await create('reservations', shopper, '/reservations', {
        productId: product.id,
        qty: 2,
      });
      // A step whose answer was lost has already been taken when it is tried again.
      const { status } = await insist(
        store.manager,
        `/reservations/${id}/${turn % 2 ? 'cancel' : 'collect'}`,
        { reason: 'other' },
      ).catch((refusal) => refusal);
      expect(status).toBe(turn % 2 ? 'cancelled' : 'collected');
      if (status === 'collected' && product === products[0]) tallies.collected += 2;
    }
  }
  async function keepWorking(member) {
    for (let turn = 0; isRunning; turn++) {
      const type = ['clock_in', 'break_start', 'break_end', 'clock_out'][turn % 4];
      await create('timeEntries', member, '/time-entries', { type, at: new Date(), ...metresAway(0) });
      await create('staffMessages', member, '/messages', { text: type });
    }
  }
  async function breakThings() {
    for (let round = 0; round < ROUNDS && isRunning; round++) {
      await sleep(100);
      await shop.database.cutConnections();
      await sleep(100);
      expect(await servers[round % 2].stop('SIGKILL')).toBeNull();
      servers[round % 2] = await start();
    }
  }

  try {
    const shoppers = await Promise.all(['Ada', 'Bo', 'Cy', 'Di'].map((name) => shop.signIn(name)));
    const team = [await store.addMember('Sam'), await store.addMember('Priya')];
    const work = [
      breakThings(),
      ...shoppers.map((it, index) => keepShopping(it, products[index % 2])),
      ...team.map(keepWorking),
    ];
    const endings = await Promise.allSettled(work.map((task) => task.finally(() => (isRunning = false))));
    expect(endings.flatMap(({ reason }) => reason ?? [])).toEqual([]);

    expect(tallies.retries).toBeGreaterThan(ROUNDS);
    for (const [table, ids] of Object.entries(acknowledged)) {
      expect(ids.length).toBeGreaterThan(ROUNDS);
      expect((await shop.db.selectFrom(table).select('id').execute()).map(({ id }) => id).sort()).toEqual(
        ids.sort(),
      );
    }
    expect(await shop.counters(products[0])).toBe(`${100_000 - tallies.collected}/0`);
    expect(await operator(shop.database.url, 'check-stock')).toMatchObject({
      code: 0,
      output: expect.stringContaining('agree'),
    });
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    await shop.close();
  }
}, 300_000);
