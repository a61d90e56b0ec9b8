import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_FOLDER, openDatabase } from '@heartnote/server/db/migrate';
import { administer, devDatabaseUrl, withDatabase } from '../../dev/server/database';

const serverUrl = devDatabaseUrl();

const migrations = readdirSync(MIGRATIONS_FOLDER).map((file) => readFileSync(join(MIGRATIONS_FOLDER, file)));
const TEMPLATE = `heartnote_template_${createHash('sha1').update(Buffer.concat(migrations)).digest('hex').slice(0, 8)}`;

/** Migrates a template once for each state of the migrations. */
export function prepareTemplate() {
  return administer(serverUrl, async (admin) => {
    await admin.query("select pg_advisory_lock(hashtext('heartnote_template'))");
    const { rows } = await admin.query(
      "select datname from pg_database where datname ~ '^heartnote_template_'",
    );
    if (rows.some(({ datname }) => datname === TEMPLATE)) return;

    for (const { datname } of rows) await admin.query(`drop database ${datname}`);
    await admin.query("create database heartnote_template_new encoding 'UTF8' template template0");
    const db = await openDatabase(withDatabase(serverUrl, 'heartnote_template_new'), 1);
    await db.destroy();
    await admin.query(`alter database heartnote_template_new rename to ${TEMPLATE}`);
  });
}

export async function freshDatabase({ migrated = true } = {}) {
  const name = `heartnote_test_${randomBytes(6).toString('hex')}`;
  const run = (statement) => administer(serverUrl, (admin) => admin.query(statement));
  await prepareTemplate();
  await run(`create database ${name} encoding 'UTF8' template ${migrated ? TEMPLATE : 'template0'}`);
  return {
    url: withDatabase(serverUrl, name),
    cutConnections: () =>
      run(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`),
    allowConnections: (allowed) => run(`alter database ${name} allow_connections ${allowed}`),
    drop: () => run(`drop database ${name} with (force)`),
  };
}
