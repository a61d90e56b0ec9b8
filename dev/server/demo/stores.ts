import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkDigitFor } from '@heartnote/domain/barcodes';
import type { Workplace } from '@heartnote/server/context';
import { transact } from '@heartnote/server/db/transact';
import { importFile } from '@heartnote/server/features/catalogueFiles/importFile';
import { openStore } from '@heartnote/server/features/stores/openStore';
import { enrol } from '@heartnote/server/features/team/membership';
import { TEST_LOGINS } from '../../testLogins';
import { type Colleague, hoursAgo, type Stage } from './stage';

const IN_TOWN = { currency: 'USD', timezone: 'America/New_York', radiusM: 150 };

const MILL_STREET = {
  ...IN_TOWN,
  name: 'Mill Street',
  address: '18 Mill Street',
  phone: '+12025550100',
  hours: 'Mon–Sat 10:00–19:00',
  lat: 38.9051,
  lng: -77.0628,
};

const HARBOUR_ROW = {
  ...IN_TOWN,
  name: 'Harbour Row',
  address: '4 Harbour Row',
  phone: '+12025550110',
  hours: 'Every day 11:00–20:00',
  lat: 38.8786,
  lng: -77.0238,
};

/** Barcodes that start with 2 are for use inside a shop, so these belong to no real product. */
function catalogueFile(stockOf: (listed: number, index: number) => number): Buffer {
  const [header, ...lines] = readFileSync(join(__dirname, 'catalogue.csv'), 'utf8').trim().split(/\r?\n/);
  const rows = lines.map((line, index) => {
    const digits = `2${String(index + 1).padStart(11, '0')}`;
    return `${digits}${checkDigitFor(digits)},${line.replace(/\d+$/, (qty) => String(stockOf(Number(qty), index)))}`;
  });
  return Buffer.from([`barcode,${header}`, ...rows].join('\n'));
}

export async function seedStores(workplace: Workplace): Promise<Stage> {
  const opening = hoursAgo(workplace, 60 * 24);
  const { store } = await openStore(opening, MILL_STREET, TEST_LOGINS.manager);
  const { store: branch } = await openStore(opening, HARBOUR_ROW, TEST_LOGINS.secondManager);

  const order = { actorId: null, dryRun: false, count: false };
  await importFile(
    opening,
    catalogueFile((listed) => listed),
    { ...order, storeId: store.id },
  );
  await importFile(
    opening,
    catalogueFile((_listed, index) => (index * 7 + 4) % 13),
    { ...order, storeId: branch.id },
  );

  async function hire(
    { name, phone }: { name: string; phone: string },
    role: Colleague['role'],
  ): Promise<Colleague> {
    const { id } = await transact(opening, (tx) => enrol(tx, store.id, { name, phone, role }));
    return { id, name, phone, role, storeId: store.id };
  }
  return {
    workplace,
    store,
    noor: await hire(TEST_LOGINS.manager, 'manager'),
    sam: await hire(TEST_LOGINS.staff, 'staff'),
    priya: await hire(TEST_LOGINS.colleague, 'staff'),
    theo: await hire({ name: 'Theo Marsh', phone: '+12025550190' }, 'staff'),
  };
}
