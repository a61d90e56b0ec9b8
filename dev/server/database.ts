import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { reachDatabase } from '@heartnote/server/db/connect';
import { StartupError } from '@heartnote/server/startupError';
import { type Client, DatabaseError, escapeIdentifier } from 'pg';

const DEV_DATABASE = 'heartnote_dev';
const DEBIAN_SOCKET_FOLDER = '/var/run/postgresql';

// Not `URL`, which refuses the empty host of a Unix socket's address.
const DATABASE_IN_URL = /^([^:]+:\/\/[^/?]*)\/?([^?]*)/;

/** `DATABASE_URL`, or else the local Unix socket as this user. */
export function devDatabaseUrl(): string {
  const host = existsSync(DEBIAN_SOCKET_FOLDER) ? DEBIAN_SOCKET_FOLDER : '/tmp';
  const local = new URLSearchParams({ host, user: userInfo().username }).toString();
  const url = process.env.DATABASE_URL || `postgres://?${local}`;
  return databaseNameOf(url) ? url : withDatabase(url, DEV_DATABASE);
}

function databaseNameOf(url: string): string {
  return decodeURIComponent(DATABASE_IN_URL.exec(url)?.[2] ?? '');
}

export function withDatabase(url: string, name: string): string {
  return url.replace(DATABASE_IN_URL, `$1/${encodeURIComponent(name)}`);
}

/** Runs statements, such as `create database`, that cannot run inside the database concerned. */
export async function administer<Result>(
  url: string,
  work: (admin: Client) => Promise<Result>,
): Promise<Result> {
  const admin = await reachDatabase(withDatabase(url, 'postgres'));
  try {
    return await work(admin);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === '42501')) throw error;
    throw new StartupError(
      `PostgreSQL at ${admin.host}:${admin.port} does not let ${admin.user} create databases.\n` +
        `Allow it with \`sudo -u postgres psql -c 'alter role "${admin.user}" createdb'\`.`,
    );
  } finally {
    await admin.end();
  }
}

export function createIfMissing(url: string): Promise<void> {
  return administer(url, async (admin) => {
    const name = databaseNameOf(url);
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await admin.query('select from pg_database where datname = $1', [name]);
    if (!rowCount) {
      await admin.query(`create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`);
    }
  });
}
