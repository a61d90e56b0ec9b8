import { SECOND } from '@heartnote/domain/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Client, DatabaseError, Pool, TypeOverrides, types } from 'pg';
import { StartupError } from '../startupError';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const CONNECT_TIMEOUT = 10 * SECOND;

// Rows come back in the API's own forms, so most of them need no mapping.
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
apiTypes.setTypeParser(types.builtins.INT8, Number);

export function connect(databaseUrl: string, poolSize: number): Db {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    types: apiTypes,
  });
  // A dropped connection fails the query that uses it and is then replaced. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export function singleClient(databaseUrl: string): Client {
  return new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
  });
}

function remedyFor(error: unknown, { user, database }: Client): string {
  switch (error instanceof DatabaseError && error.code) {
    case '28000':
      return `Create the role with \`sudo -u postgres createuser --createdb ${user}\`.`;
    case '28P01':
      return 'Correct the user and password in DATABASE_URL.';
    case '3D000':
      return `Create the database with \`createdb ${database}\`.`;
    default:
      return 'Set DATABASE_URL to a running server, as postgres://user:password@localhost:5432/heartnote.';
  }
}

/** Opens one connection, or fails with the address and one remedy. */
export async function reachDatabase(databaseUrl: string): Promise<Client> {
  const client = singleClient(databaseUrl);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const cause = error instanceof DatabaseError ? ` (${error.message})` : '';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}${cause}.\n${remedyFor(error, client)}`,
    );
  }
}
