import { LIVE_CLOSE } from '@heartnote/domain/live';
import { outcome, tally } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

let shop, store, noor, sam, lena;
shopForEachTest((made) => ({ shop, store, noor, sam, lena } = made));

const enrol = (by, { phone, name }, role) => by.post('/team', { phone, name, role });

test('someone added by number has their role when they first sign in', async () => {
  await enrol(noor, { phone: '00 1 (201) 555-0123', name: 'Theo' }, 'staff');
  const theo = await shop.signIn(undefined, '+12015550123');
  expect(theo.session.user).toMatchObject({ name: 'Theo', role: 'staff', storeId: store.id });
});

test("a change applies from the person's next request and closes their socket", async () => {
  await enrol(noor, lena, 'staff');
  expect(await outcome(lena.get('/pickups'))).toBe('ok');

  const live = await sam.watch(store);
  await noor.delete(`/team/${sam.id}`);
  expect(await outcome(sam.get('/pickups'))).toBe('403 forbidden');
  expect(await sam.get('/me')).toMatchObject({ role: 'shopper', storeId: null });
  expect(await live.closed).toBe(LIVE_CLOSE.accountChanged);
});

test("another store's member cannot be added", async () => {
  const { manager } = await shop.addStore();
  expect(await outcome(enrol(manager, sam, 'staff'))).toBe('409 other_store');
});

test('a store keeps a manager, even when two step down at once', async () => {
  expect(await outcome(noor.delete(`/team/${noor.id}`))).toBe('409 last_manager');
  expect(await outcome(enrol(noor, noor, 'staff'))).toBe('409 last_manager');

  await enrol(noor, sam, 'manager');
  expect(await tally([enrol(noor, noor, 'staff'), sam.delete(`/team/${sam.id}`)])).toEqual({
    ok: 1,
    '409 last_manager': 1,
  });
});

test('store settings are cleaned or refused by field', async () => {
  const change = (body) => noor.patch(`/stores/${store.id}`, body);
  expect(await change({ currency: 'gbp', lat: '51,5', phone: '+44 (0)20 7946 0001' })).toMatchObject({
    currency: 'GBP',
    lat: 51.5,
    phone: '+442079460001',
    radiusM: 150,
  });
  for (const bad of [{ timezone: 'London' }, { lat: 91 }, { radiusM: 0 }, { currency: '£' }]) {
    await expect(change(bad)).rejects.toMatchObject({ code: 'invalid', field: Object.keys(bad)[0] });
  }
});

test("a demoted manager keeps no notice of colleagues' messages, and a promoted one no unread of their own", async () => {
  await sam.post('/messages', { text: 'In confidence' });
  await enrol(noor, sam, 'manager');
  await enrol(sam, noor, 'staff');
  expect([await noor.noticeTitles(), await sam.items('/threads')]).toMatchObject([
    [],
    [{ unread: 0 }, { unread: 0 }],
  ]);
});

test('a number added by mistake and removed signs up under its own name', async () => {
  await noor.delete(`/team/${(await enrol(noor, { phone: '+12015550123', name: 'Theo' }, 'staff')).id}`);
  expect((await shop.signIn('Ada', '+12015550123')).name).toBe('Ada');
});
