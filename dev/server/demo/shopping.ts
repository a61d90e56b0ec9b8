import { transact } from '@heartnote/server/db/transact';
import { askFor } from '@heartnote/server/features/requests/requests';
import {
  cancelAtCounter,
  cancelOwn,
  type Handling,
  handOver,
  setAside,
} from '@heartnote/server/features/reservations/counter';
import { reserve } from '@heartnote/server/features/reservations/reserve';
import { expire } from '@heartnote/server/features/reservations/steps';
import { adjust } from '@heartnote/server/features/stock/adjust';
import { TEST_LOGINS } from '../../testLogins';
import { hoursAgo, type Stage } from './stage';

const SHOPPERS = {
  lena: TEST_LOGINS.shopper,
  dana: { name: 'Dana Whitlock', phone: '+12025550191' },
  omar: { name: 'Omar Reyes', phone: '+12025550192' },
  mei: { name: 'Mei Tanaka', phone: '+12025550193' },
};

const STEPS = {
  ready: setAside,
  collected: (handling) => handOver(handling, {}),
  cancelled: cancelOwn,
  damaged: (handling) => cancelAtCounter(handling, { reason: 'damaged' }),
  expired: ({ tx, hold }) => expire(tx, hold),
} satisfies Record<string, (handling: Handling) => Promise<unknown>>;

type Step = keyof typeof STEPS;

/** Who reserved what, and how many hours ago each step was taken. Oldest first. */
const HOLDS: [keyof typeof SHOPPERS, string, number, { reserved: number } & Partial<Record<Step, number>>][] =
  [
    ['lena', 'Bergamot Noon', 1, { reserved: 660, ready: 659, collected: 640 }],
    ['lena', 'Vanilla Late', 1, { reserved: 300, cancelled: 299 }],
    ['omar', 'Cedar Hours', 1, { reserved: 50, ready: 49, collected: 26 }],
    ['mei', "Jasmin d'Août", 1, { reserved: 28, damaged: 25 }],
    ['lena', 'Salt Harbour', 1, { reserved: 92, ready: 90, expired: 18 }],
    ['dana', 'Figue Sauvage', 2, { reserved: 22, ready: 21, collected: 0.5 }],
    ['omar', 'Hinoki Bath', 1, { reserved: 30, ready: 29 }],
    ['dana', 'Amber Court', 1, { reserved: 5.1 }],
    ['lena', 'Cedar Hours', 2, { reserved: 3, ready: 2.5 }],
    ['lena', 'Rose à Minuit', 1, { reserved: 0.4 }],
    ['mei', 'Bergamot Noon', 3, { reserved: 0 }],
  ];

export async function seedShopping({ workplace, store, noor, sam }: Stage): Promise<void> {
  const { db, clock } = workplace;
  const people = Object.values(SHOPPERS).map(({ name, phone }) => ({ name, phone, createdAt: clock.now() }));
  const users = await db.insertInto('users').values(people).returning(['id', 'name']).execute();
  const products = await db
    .selectFrom('products')
    .select(['id', 'name'])
    .where('storeId', '=', store.id)
    .execute();
  const idOf = (name: string): string => [...users, ...products].find((it) => it.name === name)?.id ?? '';

  const cedar = { productId: idOf('Cedar Hours'), actorId: noor.id };
  await transact(hoursAgo(workplace, 76), (tx) => adjust(tx, { ...cedar, reason: 'delivery', qty: 2 }));
  await transact(hoursAgo(workplace, 52), (tx) => adjust(tx, { ...cedar, reason: 'sale', qty: 1 }));

  for (const [who, product, qty, { reserved, ...steps }] of HOLDS) {
    const shopper = { ...SHOPPERS[who], id: idOf(SHOPPERS[who].name) };
    const hold = await reserve(hoursAgo(workplace, reserved), shopper, { productId: idOf(product), qty });
    for (const [step, hours] of Object.entries(steps) as [Step, number][]) {
      const actor = step === 'cancelled' ? shopper : sam;
      await transact<unknown>(hoursAgo(workplace, hours), (tx) => STEPS[step]({ tx, hold, actor }));
    }
  }

  const requests: [keyof typeof SHOPPERS, string, string?][] = [
    ['lena', 'Iris Ink', 'A birthday present, so before the end of the month if you can.'],
    ['dana', 'Iris Ink'],
    ['omar', 'Pepper Market', 'Any size is fine.'],
  ];
  for (const [index, [who, product, note]] of requests.entries()) {
    await askFor(hoursAgo(workplace, 70 - index * 20), idOf(SHOPPERS[who].name), {
      productId: idOf(product),
      note,
    });
  }
}
