import { openShop } from './shop';

/** Gives each test of a Jest file a new shop with one store, a manager, a staff member and a shopper. */
export function shopForEachTest(receive, settings = {}) {
  let shop;
  beforeEach(async () => {
    shop = await openShop(typeof settings === 'function' ? settings() : settings);
    const store = await shop.addStore();
    const [sam, lena] = [await store.addMember('Sam Okafor'), await shop.signIn('Lena Park')];
    await receive({ shop, store, noor: store.manager, sam, lena });
  });
  afterEach(() => shop.close());
}
