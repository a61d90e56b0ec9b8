import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { connect, type Db, reachDatabase } from './connect';

export const MIGRATIONS_FOLDER = join(__dirname, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(MIGRATIONS_FOLDER);
  return Object.fromEntries(
    files.map((file): [string, Migration] => [
      basename(file, '.sql'),
      {
        async up(db) {
          await sql.raw(await readFile(join(MIGRATIONS_FOLDER, file), 'utf8')).execute(db);
        },
      },
    ]),
  );
}

/** Connects and migrates. Migrations run in one transaction under a lock, so servers may start together. */
export async function openDatabase(databaseUrl: string, poolSize: number): Promise<Db> {
  await (await reachDatabase(databaseUrl)).end();
  const db = connect(databaseUrl, poolSize);
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
  return db;
}
