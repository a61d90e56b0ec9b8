import { sql } from 'kysely';
import { seedIfEmpty } from '../../dev/server/demo/seed';
import { TEST_LOGINS } from '../../dev/testLogins';

const LONG_NAME =
  'Extrait de Parfum Absolu de la Nuit Éternelle sur les Jardins Suspendus, Édition Limitée Numérotée 9';

async function demo(shop) {
  // The demo's shifts follow the day of the week, and the tour relies on them.
  shop.clock.set('2027-01-08T15:20:00Z');
  await seedIfEmpty(shop.context);
  const people = {};
  for (const role of ['shopper', 'staff', 'manager'])
    people[role] = await shop.signIn(undefined, TEST_LOGINS[role].phone);

  const holds = await people.shopper.items('/reservations');
  const [request] = await people.shopper.items('/stock-requests');
  await people.shopper.post('/assistant', {
    storeId: request.storeId,
    text: 'Something woody for the office, no oud, under $130',
  });
  const ids = {
    ...Object.fromEntries(holds.map(({ status, id }) => [status, id])),
    product: holds.find(({ status }) => status === 'ready').productId,
    soldOut: request.productId,
    request: request.id,
    member: people.staff.id,
  };
  return { people, ids };
}

async function empty(shop) {
  const store = await shop.addStore();
  const staff = await store.addMember('Sam Okafor');
  return {
    people: { manager: store.manager, staff, shopper: await shop.signIn('Lena Park') },
    ids: { member: staff.id },
  };
}

async function awkward(shop) {
  const scene = await demo(shop);
  await sql`update products set name = ${LONG_NAME}, house = 'دار العطور الملكية للعود والبخور', price = 12499.5,
    notes_heart = array(select 'Note ' || generate_series(1, 60))`.execute(shop.db);
  await sql`update users set name = left(name || ' Wolfeschlegelsteinhausenbergerdorff ' || ${LONG_NAME}::text, 100)`.execute(
    shop.db,
  );
  await sql`update stores set name = ${LONG_NAME}, catalogue_version = gen_random_uuid()`.execute(shop.db);
  return scene;
}

const answeringCalls = (answer) => (page, shop) =>
  page.route(
    ({ origin, pathname }) => origin === shop.url && !/^\/(stores|health|dev)/.test(pathname),
    answer,
  );

async function goOffline(page, shop) {
  await page.waitForFunction(() => localStorage['heartnote.cache.public']);
  await page.waitForTimeout(1500);
  await page.route(`${shop.url}/**`, (route) => route.abort());
}

const failure = {
  status: 503,
  headers: { 'access-control-allow-origin': '*' },
  json: { code: 'unavailable', message: 'The store cannot answer right now. Try again' },
};

/** The states in which the screens are shown. Sheets open only where `withSheets` says so. */
export const SCENES = {
  usual: { arrange: demo, withSheets: true },
  empty: { arrange: empty },
  loading: { arrange: demo, prepare: answeringCalls(() => {}), neverSettles: true },
  error: { arrange: demo, prepare: answeringCalls((route) => route.fulfill(failure)) },
  offline: { arrange: demo, onceOpen: goOffline },
  // A phone's text size has no equal in a browser, so each text is enlarged.
  awkward: {
    arrange: awkward,
    withSheets: true,
    style: `[dir=auto]:not([dir=auto] *, [style*=ionicons], [role=tab][aria-label] *, input, textarea) { zoom: 1.3 }
      input, textarea { font-size: 19.5px !important }`,
  },
};
