import { operator } from '../test/support/serverProcess';
import { readFixture } from '../test/support/tables';
import { drawBarcode } from './support/camera';
import { signInByCode } from './support/hands';
import { expect, test } from './support/journey';

const withCamera = { permissions: ['camera'] };

test('check 4: requesting twice makes one request, and a restock sends a push that opens the product', async ({
  store,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 0 });
  const [shopper, manager] = [
    await phoneOf(lena, `/product/${product.id}`),
    await phoneOf(store.manager, '/more/requests'),
  ];
  for (const leaveBy of ['Back', 'View my requests']) {
    await shopper.tap('Request');
    await shopper.type({ 'Note for the store (optional)': 'For a birthday' });
    await shopper.tap('Send request');
    await shopper.sees('Requested');
    await shopper.tap(leaveBy);
  }
  await shopper.sees('Requests · 1');

  await manager.sees('1 request', 'For a birthday');
  await manager.tap('Restock');
  await manager.tap('Adjust');
  await manager.choose('Count');
  await manager.type({ 'Bottles counted, reserved ones included': '4' });
  await manager.tap('Save');

  await shopper.sees('Restocked');
  await shopper.tap('Notification: Cedar Hours is back in stock');
  await shopper.sees('In stock · 4 left');
  expect(await lena.items('/stock-requests')).toMatchObject([{ status: 'notified' }]);
});

for (const [format, printed, saved] of [
  ['EAN13', '2000000900018', '2000000900018'],
  ['UPCA', '012345678905', '0012345678905'],
  ['UPCE', '04252614', '042100005264'],
]) {
  test(`check 9: scanning an ${format} code opens the staff view`, async ({
    rig,
    store,
    sam,
    lena,
    phoneOf,
  }) => {
    await lena.reserve(await store.addProduct({ barcode: saved }), 2);
    rig.showToCamera(await drawBarcode(format, printed));
    const phone = await phoneOf(sam, '/stock', withCamera);
    await phone.tap('Scan');
    await phone.seesCount('On hand: 5');
    await phone.seesCount('Reserved: 2');
    await phone.sees('Lena Park · 2', '2 held');
    await phone.doesNotSee('Adjust');
    await phone.tap('Back');
    await phone.sees('5 on hand');
  });
}

test("the scanner reads a pass from the shopper's own screen", async ({
  rig,
  shop,
  store,
  sam,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct();
  const [hold] = [await lena.reserve(product), await (await shop.signIn('Omar Reyes')).reserve(product)];
  const shopper = await phoneOf(lena, `/reservation/${hold.id}`);
  rig.showToCamera(await shopper.page.getByRole('img', { name: 'QR code' }).screenshot(), 20);

  const counter = await phoneOf(sam, '/more/pickups', withCamera);
  await counter.tap('Scan');
  await expect(counter.field('Code, name or phone')).toHaveValue(hold.code);
  await counter.sees(/Lena Park/);
  await counter.doesNotSee(/Omar Reyes/);
});

test('with the camera refused a code is typed, and a manager adds the unknown product', async ({
  store,
  phoneOf,
}) => {
  const phone = await phoneOf(store.manager, '/stock', { permissions: [] });
  await phone.tap('Scan');
  await phone.sees('The camera is not allowed');
  await phone.type({ Barcode: '012345678906' });
  await phone.tap('Find');
  await phone.sees(/check digit does not match/);
  await phone.tap('Try again');
  await phone.type({ Barcode: '0 12345 67890 5' });
  await phone.tap('Find');
  await phone.sees('No product with this code');

  await phone.tap('Add product');
  await phone.type({ Name: 'Night Ferry', Price: '89,50', Quantity: '4', 'Top notes': 'Lime, Basil' });
  await phone.tap('Save');
  await phone.sees('Enter the house');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.type({ House: 'Holm & Reed' });
  await phone.tap('Save');
  await phone.sees('4 on hand');
  expect(await store.manager.get('/barcodes/0012345678905')).toMatchObject({
    price: '89.50',
    notesTop: ['Lime', 'Basil'],
  });

  await phone.open('Night Ferry');
  await phone.tap('Edit product');
  await phone.tap('Archive product');
  await phone.tap('Archive');
  await phone.sees('Archived');

  await phone.tab('More');
  await phone.open('Archived products');
  await phone.within('Night Ferry').tap('Restore');
  await phone.sees('Nothing is archived');
});

test('a count made while stock moved is refused, and one below reserved cancels the chosen hold', async ({
  shop,
  store,
  sam,
  lena,
  phoneOf,
}) => {
  const product = await store.addProduct({ onHand: 6 });
  const [first] = [
    await lena.reserve(product, 2),
    await lena.reserve(product),
    await (await shop.signIn('Omar Reyes')).reserve(product, 2),
  ];
  const phone = await phoneOf(store.manager, `/stock/${product.id}`);
  await phone.tap('Adjust');
  await phone.choose('Count');
  await phone.type({ 'Bottles counted, reserved ones included': '6' });
  await sam.post(`/reservations/${first.id}/collect`);
  await phone.sees('On hand goes from 4 to 6');
  await phone.tap('Save');
  await phone.sees(/Stock changed to 4 while you counted/);

  await phone.type({ 'Bottles counted, reserved ones included': '2' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('switch', { name: 'Omar Reyes' })).toBeChecked();
  await phone.tap('Save and cancel 1 reservation');
  await phone.tap('Sold at counter');
  await phone.tap('Save');
  await phone.seesCount('Available · Out: 0');
  expect(await shop.counters(product)).toBe('1/1');
});

test('from an empty database to a collected reservation', async ({ shop, phoneOf }) => {
  const owner = await phoneOf(null, '/shop');
  await owner.sees('Not open yet');
  const details = {
    name: 'Rue Haute',
    address: '3 rue Haute',
    phone: '+33 1 23 45 67 89',
    timezone: 'Europe/Paris',
    currency: 'eur',
    'manager-name': 'Inès',
    'manager-phone': '+33 6 12 34 56 78',
  };
  await operator(
    shop.database.url,
    'create-store',
    ...Object.entries(details).flatMap(([key, value]) => [`--${key}`, value]),
  );

  await owner.tap('Check again');
  await owner.tab('Profile');
  await owner.tap('Sign in');
  await signInByCode(owner, shop, '+33612345678');
  await owner.tab('Stock');
  await owner.tap('Import a catalogue');
  await owner.upload(
    'Choose a CSV file',
    String(readFixture('import/spreadsheet.csv')).replace('Brand', 'Marque'),
  );
  await owner.sees('A new product needs a house.');
  await owner.open('Columns');
  await owner.open('Marque');
  await owner.choose('House');
  await owner.tap('Apply');
  await owner.tap('Import 3 products');
  await owner.tap('Done');
  await owner.sees('12 on hand');

  await owner.tab('More');
  await owner.open('Store settings');
  await owner.tap('Use my current location');
  await expect(owner.field('Latitude')).toHaveValue('48.856600');
  await owner.tap('Save');
  await owner.open('Import and export');
  expect(await owner.download('Export the catalogue')).toMatch(/^\ufeffbarcode,[^]*Été à Grasse/);
  await owner.tap('Back');
  await owner.open('Team');
  await owner.tap('Add someone');
  await owner.type({ Name: 'Théo', 'Phone number': '+33 6 98 76 54 32' });
  await owner.tap('Add');
  await owner.sees('Théo');

  const [shopper, counter] = [await phoneOf(null, '/sign-in'), await phoneOf(null, '/sign-in')];
  await signInByCode(shopper, shop, '+447400123456', 'Ada');
  await shopper.open('Été à Grasse');
  await shopper.tap('Reserve · €89.50');
  await shopper.tap('View reservation');
  await signInByCode(counter, shop, '+33698765432');
  await counter.open('1 pickup to prepare');
  await counter.tap('More actions');
  await counter.tap('Hand over now');
  await counter.tap('Confirm collected');
  await shopper.sees('We hope that you love it');
  await owner.tab('Stock');
  await owner.sees('3 on hand');
});

test('a list that shrinks before its rows have reported their size does not crash', async ({
  store,
  sam,
  phoneOf,
}) => {
  for (const name of ['Amber Court', 'Birch Smoke', 'Vetiver Row']) await store.addProduct({ name });
  // The browser reports a size on a zero timer, so those are held back until the list has shrunk.
  const holdBackReports = () => {
    const { setTimeout } = window;
    window.heldBack = [];
    window.setTimeout = (task, ms) =>
      ms === 0 && String(task).includes('isConnected') ? window.heldBack.push(task) : setTimeout(task, ms);
  };
  const phone = await phoneOf(sam, '/stock', { prepare: (page) => page.addInitScript(holdBackReports) });
  await phone.sees('Vetiver Row');
  await phone.type({ 'Name or barcode': 'vetiver' });
  await phone.seesCount('All: 1');
  expect(await phone.page.evaluate(() => window.heldBack.map((report) => report()).length)).toBeGreaterThan(
    3,
  );
  await phone.sees('Vetiver Row');
});
