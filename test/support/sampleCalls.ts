import { metresAway } from './shop';

/**
 * A valid call of each endpoint that takes input, made with fresh records.
 * `only` lists who may touch the record; everyone else whose role would do must get 404.
 */
export function sampleCalls({ shop, store, manager, staff, colleague, shopper }) {
  let serial = 0;
  const TEAM = ['staff', 'manager'];
  const about = ({ id }, only, body?) => ({ params: { id }, only, body });
  const storeId = store.id;
  const week = '2027-01-11';

  const product = (fields?) => store.addProduct(fields);
  const slot = (who) => {
    const start = new Date(shop.clock.now().getTime() + ++serial * 86_400_000);
    return { staffId: who.id, start, end: new Date(+start + 3_600_000), published: true };
  };
  const shift = (who) => manager.post('/shifts', slot(who));
  const pair = async (from, to) => ({ fromShiftId: (await shift(from)).id, toShiftId: (await shift(to)).id });
  const swap = async (from, to) => from.post('/swaps', await pair(from, to));
  const acceptedSwap = async () => staff.post(`/swaps/${(await swap(colleague, staff)).id}/accept`);
  const request = async () =>
    shopper.post('/stock-requests', { productId: (await product({ onHand: 0 })).id });
  const guideline = () => manager.post('/guidelines', { title: 'Opening', body: 'Lights.' });
  async function hold() {
    const made = await shopper.reserve(await product());
    for (const { id } of await shopper.items('/reservations')) {
      if (id !== made.id) await shopper.post(`/reservations/${id}/cancel`).catch(() => {});
    }
    return made;
  }
  async function flaggedEntry() {
    await staff.post('/time-entries', { type: 'clock_in', at: '2020-01-01T10:00:00Z' }).catch(() => {});
    return (await manager.items('/time-entries/flagged'))[0];
  }

  return {
    'POST /auth/code': () => ({ body: { phone: `+4474009${String(++serial).padStart(5, '0')}` } }),
    'POST /auth/verify': () => ({ body: { phone: '+12015550123', code: '123456', name: 'Ada' } }),
    'POST /auth/refresh': () => ({ body: { refreshToken: colleague.session.refreshToken } }),
    'POST /auth/sign-out': () => ({ body: { refreshToken: 'unknown' } }),
    'PATCH /me': () => ({ body: { name: 'Ada', biometricEnabled: true } }),
    'POST /push-tokens': () => ({ body: { platform: 'ios', value: 'abc' } }),
    'PATCH /stores/:id': () =>
      about(store, ['manager'], { name: 'North', timezone: 'UTC', lat: 1, radiusM: 90, currency: 'EUR' }),
    'POST /team': () => ({
      body: { phone: `+4474008${String(++serial).padStart(5, '0')}`, name: 'Theo', role: 'staff' },
    }),
    'DELETE /team/:userId': async () => ({
      params: { userId: (await store.addMember('Theo')).id },
      only: ['manager'],
    }),

    'GET /products': () => ({ query: { storeId } }),
    'GET /stock': () => ({ query: { storeId } }),
    'GET /products/:id': async () => about(await product()),
    'GET /products/:id/branches': async () => about(await product()),
    'GET /products/:id/holds': async () => about(await product(), TEAM),
    'GET /products/:id/history': async () => ({ ...about(await product(), TEAM), query: { cursor: '9' } }),
    'GET /barcodes/:code': () =>
      product({ barcode: '96385074' })
        .catch(() => {})
        .then(() => ({ params: { code: '96385074' }, only: TEAM })),
    'POST /products': () => ({
      body: { name: 'A', house: 'B', price: '1', sizeMl: 5, notesTop: ['C'], barcode: '', onHand: 1 },
    }),
    'PATCH /products/:id': async () =>
      about(await product(), ['manager'], { price: '2', description: 'D', archived: false }),
    'POST /products/:id/stock': async () =>
      about(await product(), TEAM, { reason: 'sale', qty: 1, expectedOnHand: 5, cancelReservationIds: [] }),
    'POST /products/import': () => ({
      query: { dryRun: 'false', columns: 'name,house,price' },
      body: 'name,house,price\nA,B,1',
    }),

    'POST /reservations': async () => ({ body: { productId: (await product()).id, qty: 1 } }),
    'GET /reservations/:id': async () => about(await hold(), ['shopper', ...TEAM]),
    'POST /reservations/:id/ready': async () =>
      about(await hold().then((it) => shopper.post(`/reservations/${it.id}/cancel`)), TEAM),
    'POST /reservations/:id/collect': async () => about(await hold(), TEAM, { qty: 1, writeOff: 0 }),
    'POST /reservations/:id/cancel': async () =>
      about(await hold(), ['shopper', ...TEAM], { reason: 'other' }),
    'POST /reservations/:id/put-back': async () => about(await hold(), TEAM),
    'GET /pickups': () => ({ query: { q: 'lena', cursor: '99' } }),
    'POST /stock-requests': async () => ({
      body: { productId: (await product({ onHand: 0 })).id, note: 'Soon' },
    }),
    'GET /stock-requests/:id': async () => about(await request(), ['shopper']),
    'POST /stock-requests/:id/cancel': async () => about(await request(), ['shopper']),
    'POST /stock-requests/:id/close': async () => about(await request(), ['manager']),

    'GET /shifts': () => ({ query: { from: week, to: '2027-01-18' } }),
    'POST /shifts': () => ({ body: slot(staff), only: ['manager'] }),
    'PATCH /shifts/:id': async () => about(await shift(staff), ['manager'], slot(staff)),
    'DELETE /shifts/:id': async () => about(await shift(staff), ['manager']),
    'POST /shifts/copy-last-week': () => ({ body: { week: '2020-01-06' } }),
    'POST /shifts/publish': () => ({ body: { week } }),
    'POST /swaps': async () => ({
      body: await pair(staff, colleague),
      only: ['staff'],
      forbidden: ['manager'],
    }),
    'POST /swaps/:id/accept': async () => ({
      ...about(await swap(colleague, staff), ['staff']),
      forbidden: ['manager'],
    }),
    'POST /swaps/:id/decline': async () => ({
      ...about(await swap(colleague, staff), ['staff']),
      forbidden: ['manager'],
    }),
    'POST /swaps/:id/cancel': async () => about(await swap(manager, colleague), ['manager']),
    'POST /swaps/:id/approve': async () => about(await acceptedSwap(), ['manager']),
    'POST /swaps/:id/reject': async () => about(await acceptedSwap(), ['manager']),

    'POST /time-entries': () => ({
      body: { type: 'clock_in', at: shop.clock.now(), queued: false, ...metresAway(0) },
    }),
    'POST /time-entries/:id/review': async () =>
      about(await flaggedEntry(), ['manager'], {
        decision: 'corrected',
        reason: 'Seen',
        at: new Date(Date.UTC(2020, 1, ++serial)),
      }),
    'GET /timesheets': () => ({ query: { week } }),
    'GET /timesheets/export': () => ({ query: { week } }),

    'POST /assistant': () => ({ body: { storeId, text: 'Something woody' } }),
    'POST /assistant/:id/report': async () => {
      await shop.db.deleteFrom('allowances').execute();
      return about(await shopper.post('/assistant', { storeId, text: 'Hello' }), ['shopper']);
    },
    'POST /messages': () => ({ body: { threadId: staff.id, text: 'Hello' }, only: TEAM }),
    'GET /messages': () => ({ query: { threadId: colleague.id }, only: ['manager'] }),
    'POST /threads/:id/read': () => about(staff, TEAM),
    'POST /guidelines': () => ({ body: { title: 'Opening', body: 'Lights.' } }),
    'PATCH /guidelines/:id': async () => about(await guideline(), ['manager'], { title: 'Closing' }),
    'DELETE /guidelines/:id': async () => about(await guideline(), ['manager']),
  };
}
