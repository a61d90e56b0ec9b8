import { randomUUID } from 'node:crypto';
import { findStockFaults } from '@heartnote/server/features/stock/invariants';
import { decodeJwt } from 'jose';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { apiClient, openLive } from './client';
import { freshDatabase } from './databases';

const STORE_POSITION = { lat: 51.5074, lng: -0.1278 };

export function metresAway(metres, accuracyM = 15) {
  return { lat: STORE_POSITION.lat + metres / 111_195, lng: STORE_POSITION.lng, accuracyM };
}

/** A real server on a database of its own, with ways to fill it. */
export async function openShop(settings = {}) {
  const database = await freshDatabase();
  const server = await buildDevServer({ LOG_LEVEL: 'silent', PORT: '0', ...settings }, database.url);
  // Tests of the server run the due work themselves, with `pass`.
  const url = await (settings.sweeping ? server.start() : server.app.listen({ host: '127.0.0.1', port: 0 }));
  const { db, secrets } = server.context;
  let people = 0;

  async function signIn(name, phone = `+4474001${String(++people).padStart(5, '0')}`) {
    const session = await apiClient(url).post('/dev/login', { phone, name });
    // Signed anew for each call, so that moving the clock signs nobody out.
    const token = () => secrets.signAccessToken(decodeJwt(session.accessToken).sub, server.clock.now());
    const headers = async () => ({ authorization: `Bearer ${await token()}` });
    const client = apiClient(url, headers);
    return {
      ...client,
      id: session.user.id,
      name: session.user.name,
      phone,
      session,
      headers,
      watch: async (store) => openLive(url, { storeId: store.id, accessToken: await token() }),
      reserve: (product, qty = 1, id?) => client.post('/reservations', { id, productId: product.id, qty }),
      noticeTitles: async () => (await client.items('/notices')).map(({ title }) => title).reverse(),
    };
  }

  async function addStore(fields = {}) {
    const { managerName = 'Noor Haddad', ...overrides } = fields;
    const store = await db
      .insertInto('stores')
      .values({
        name: 'Mill Street',
        address: '18 Mill Street',
        phone: '+442079460000',
        hours: 'Mon–Sat 10:00–19:00',
        currency: 'USD',
        timezone: 'Europe/London',
        ...STORE_POSITION,
        ...overrides,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    async function addMember(name, role = 'staff') {
      const person = await signIn(name);
      await db.updateTable('users').set({ role, storeId: store.id }).where('id', '=', person.id).execute();
      return person;
    }
    const manager = await addMember(managerName, 'manager');
    const addProduct = (product = {}) =>
      manager.post('/products', {
        name: 'Cedar Hours',
        house: 'Maison Orle',
        sizeMl: 50,
        price: '128.00',
        family: 'Woody',
        onHand: 5,
        ...product,
      });
    return { ...store, manager, addMember, addProduct };
  }

  return {
    ...server,
    url,
    db,
    database,
    signIn,
    addStore,
    guest: apiClient(url),
    guestDevice: (id = randomUUID()) => apiClient(url, async () => ({ 'x-device-id': id })),

    /** "onHand/reserved" */
    async counters({ id }) {
      const row = await db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
      return `${row.onHand}/${row.reserved}`;
    },

    async pass(ms) {
      server.clock.advance(ms);
      await server.sweep();
    },

    /** Whatever a test did, the stock must still add up. */
    async close() {
      const faults = await findStockFaults(db);
      await server.app.close();
      await database.drop();
      if (faults.length > 0) throw new Error(faults.join('\n'));
    },
  };
}
