import { readFile } from 'node:fs/promises';
import { columnAssignment, type ImportReport } from '@heartnote/domain/contracts/catalogueFiles';
import { personName, phone } from '@heartnote/domain/contracts/fields';
import { storeSettings } from '@heartnote/domain/contracts/stores';
import { describeChange } from '@heartnote/domain/importText';
import { fold } from '@heartnote/domain/text';
import type { Db } from '../db/connect';
import { exportFile } from '../features/catalogueFiles/exportFile';
import { importFile } from '../features/catalogueFiles/importFile';
import { findStockFaults } from '../features/stock/invariants';
import { openStore } from '../features/stores/openStore';
import { readStores } from '../features/stores/readStore';
import { StartupError } from '../startupError';
import { withWorkplace } from './withWorkplace';

const FOUND_PROBLEMS = 2;

async function storeIdFor(db: Db, wanted: string | undefined): Promise<string> {
  const stores = await readStores(db);
  const [store, ...others] = stores.filter(
    ({ id, name }) => !wanted || id === wanted || fold(name) === fold(wanted),
  );
  if (store && others.length === 0) return store.id;
  if (stores.length === 0) throw new StartupError('There is no store yet. Run create-store first.');
  throw new StartupError(`Choose a store with --store: ${stores.map(({ name }) => name).join(', ')}.`);
}

export function createStore(options: unknown): Promise<void> {
  return withWorkplace(async (workplace) => {
    const { managerName, managerPhone, ...settings } = storeSettings
      .omit({ staffCanSell: true })
      .extend({ managerName: personName, managerPhone: phone })
      .parse(options);
    const { store, manager } = await openStore(workplace, settings, {
      name: managerName,
      phone: managerPhone,
    });
    console.log(`Created ${store.name} (${store.id}). ${manager.name} can sign in with ${manager.phone}.`);
  });
}

export function listStores(): Promise<void> {
  return withWorkplace(async ({ db }) => {
    for (const { id, name, address } of await readStores(db)) console.log(`${id}  ${name}, ${address}`);
  });
}

function printReport(
  { created, updated, unchanged, errors, warnings, changes }: ImportReport,
  dryRun: boolean,
): void {
  if (dryRun) {
    for (const it of changes) console.log(`Row ${it.row}, ${it.house} ${it.name}: ${describeChange(it)}`);
  }
  for (const it of warnings) console.log(`Warning, row ${it.row}, ${it.column}: ${it.message}`);
  for (const it of errors) console.log(`Left out, row ${it.row}, ${it.column}: ${it.message}`);
  console.log(
    `${created} created, ${updated} updated, ${unchanged} unchanged.${dryRun ? ' Nothing was saved.' : ''}`,
  );
}

export function importCatalogue(
  path: string,
  options: { store?: string; dryRun: boolean; count: boolean; columns?: string },
): Promise<void> {
  return withWorkplace(async (workplace) => {
    const file = await readFile(path).catch((error: Error) =>
      Promise.reject(new StartupError(error.message)),
    );
    const report = await importFile(workplace, file, {
      ...options,
      storeId: await storeIdFor(workplace.db, options.store),
      columns: columnAssignment.optional().parse(options.columns),
      actorId: null,
    });
    printReport(report, options.dryRun);
    if (report.errors.length > 0) process.exitCode = FOUND_PROBLEMS;
  });
}

export function exportCatalogue({ store }: { store?: string }): Promise<void> {
  return withWorkplace(async ({ db }) => {
    process.stdout.write(await exportFile(db, await storeIdFor(db, store)));
  });
}

export function checkStock(): Promise<void> {
  return withWorkplace(async ({ db }) => {
    const faults = await findStockFaults(db);
    console.log(faults.join('\n') || 'Counters, holds and history agree for every product.');
    if (faults.length > 0) process.exitCode = FOUND_PROBLEMS;
  });
}
