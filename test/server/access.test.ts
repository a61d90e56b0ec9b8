import { randomUUID } from 'node:crypto';
import { eventually, openLive, outcome } from '../support/client';
import { callWith, ENDPOINTS } from '../support/endpoints';
import { sampleCalls } from '../support/sampleCalls';
import { openShop } from '../support/shop';

const RANK_NEEDED = { anyone: 0, signedIn: 1, staff: 2, manager: 3 };
const RANK_OF = {
  guest: 0,
  shopper: 1,
  otherShopper: 1,
  removedStaff: 1,
  staff: 2,
  manager: 3,
  otherManager: 3,
};

let shop, store, people, samples, sockets;

beforeAll(async () => {
  shop = await openShop();
  store = await shop.addStore({ staffCanSell: true });
  people = {
    guest: shop.guestDevice(),
    shopper: await shop.signIn('Lena'),
    otherShopper: await shop.signIn('Omar'),
    removedStaff: await store.addMember('Rae'),
    staff: await store.addMember('Sam'),
    manager: store.manager,
    otherManager: (await shop.addStore()).manager,
  };
  await store.manager.delete(`/team/${people.removedStaff.id}`);
  samples = sampleCalls({ shop, store, ...people, colleague: await store.addMember('Priya') });

  const probe = await openLive(shop.url, { storeId: store.id });
  await store.addProduct();
  await eventually(() => expect(probe.ofType('catalogue')).toHaveLength(1));
  sockets = { guest: probe };
  for (const [who, person] of Object.entries(people)) sockets[who] ??= await person.watch(store);
});
afterAll(() => shop.close());

function rightAnswerFor(who, { access }, { only, forbidden }) {
  if (RANK_OF[who] < RANK_NEEDED[access]) return who === 'guest' ? '401' : '403';
  if (forbidden?.includes(who)) return '403';
  return only && !only.includes(who) ? '404' : 'admitted';
}

test('the contracts and the served routes are the same', () => {
  const served = Object.entries(shop.app.swagger().paths)
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((it) => `${it.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
    );
  expect(served.sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

async function tryAsEveryone(name) {
  const [answers, rightAnswers] = [{}, {}];
  for (const [who, person] of Object.entries(people)) {
    const sample = (await samples[name]?.()) ?? {};
    const result = await outcome(callWith(person, ENDPOINTS[name], sample));
    answers[who] = /^(ok|409|422|400 code_expired)/.test(result) ? 'admitted' : result.slice(0, 3);
    rightAnswers[who] = rightAnswerFor(who, ENDPOINTS[name], sample);
  }
  expect(answers).toEqual(rightAnswers);
}

test.each(Object.keys(ENDPOINTS).filter((name) => name !== 'DELETE /me'))(
  '%s admits only whom it should',
  tryAsEveryone,
);

describe('with the records that those calls left behind', () => {
  test("no list shows an outsider anything of the shopper's or the staff member's", async () => {
    const lists = Object.keys(ENDPOINTS).filter((name) => name.startsWith('GET') && !name.includes(':'));
    for (const who of ['guest', 'otherShopper', 'removedStaff', 'otherManager']) {
      for (const name of lists) {
        const sample = name.includes('/timesheets') ? samples[name]() : { query: { storeId: store.id } };
        const answer = await callWith(people[who], ENDPOINTS[name], sample).catch(({ code }) => code);
        expect(`${who} ${name} ${JSON.stringify(answer)}`).not.toMatch(
          new RegExp(`${people.shopper.id}|${people.staff.id}|"onHand"`),
        );
      }
    }
  });

  test('each kind of live event about them reaches only its audience', async () => {
    const { manager, staff, shopper } = people;
    async function settle() {
      const heard = () => Object.values(sockets).map((socket) => socket.ofType('store').length);
      const expected = heard().map((count) => count + 1);
      await manager.patch(`/stores/${store.id}`, {});
      await eventually(() => expect(heard()).toEqual(expected));
    }
    await settle();
    for (const { events } of Object.values(sockets)) events.length = 0;

    const calls = [
      [staff, 'POST /reservations/:id/cancel'],
      [shopper, 'POST /stock-requests'],
      [staff, 'POST /swaps'],
      [manager, 'POST /time-entries/:id/review'],
      [manager, 'POST /messages'],
      [manager, 'POST /guidelines'],
      [manager, 'POST /team'],
    ];
    for (const [person, name] of calls) await callWith(person, ENDPOINTS[name], await samples[name]());
    await settle();

    const kinds = (who) =>
      [...new Set(sockets[who].events.map(({ type, onHand }) => (onHand === undefined ? type : 'counters')))]
        .sort()
        .join(' ');
    const [open, team] = ['catalogue stock store', 'catalogue counters guideline message notice'];
    expect(Object.keys(people).map((who) => `${who}: ${kinds(who).replace(' heartbeat', '')}`)).toEqual([
      `guest: ${open}`,
      'shopper: catalogue notice request reservation stock store',
      `otherShopper: ${open}`,
      `removedStaff: ${open}`,
      `staff: ${team} reservation shift store swap team time_entry`,
      `manager: ${team} request reservation shift store swap team time_entry`,
      `otherManager: ${open}`,
    ]);
  });

  const creates = Object.keys(ENDPOINTS).filter(
    (name) => ENDPOINTS[name].body?.shape?.id && !name.includes(':'),
  );
  test.each(creates)('%s gives a repeated id back to its owner alone', async (name) => {
    const contract = ENDPOINTS[name];
    const owner = { manager: people.manager, staff: people.staff }[contract.access] ?? people.shopper;
    await people.manager.patch(`/stores/${store.id}`, { lat: store.lat });
    const body = { ...(await samples[name]()).body, id: randomUUID() };

    expect(await callWith(owner, contract, { body })).toEqual(await callWith(owner, contract, { body }));
    expect(await outcome(callWith(people.otherManager, contract, { body: { ...body, queued: true } }))).toBe(
      '404 not_found',
    );
  });

  test('DELETE /me admits only whom it should', () => tryAsEveryone('DELETE /me'));
});
