import { sql } from 'kysely';
import type { Workplace } from '../context';
import type { Db } from './connect';
import type { Tx } from './transact';

/** A rate limit. It is counted in the database, so it holds across servers. */
export interface Allowance {
  key: string;
  limit: number;
  /** When the count starts again, if this use is its first. */
  resetAt: Date;
}

/** Uses one, or gives false when none is left. */
export async function spend({ db, now }: Tx, { key, limit, resetAt }: Allowance): Promise<boolean> {
  const { rows } = await sql`
    insert into allowances as a (key, used, reset_at) values (${key}, 1, ${resetAt})
    on conflict (key) do update set
      used = case when a.reset_at <= ${now} then 1 else a.used + 1 end,
      reset_at = case when a.reset_at <= ${now} then excluded.reset_at else a.reset_at end
    where a.reset_at <= ${now} or a.used < ${limit}
    returning used`.execute(db);
  return rows.length > 0;
}

export async function refund(db: Db, { key }: Allowance): Promise<void> {
  await db
    .updateTable('allowances')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key', '=', key)
    .execute();
}

export async function forgetOldAllowances({ db, clock }: Workplace): Promise<void> {
  await db.deleteFrom('allowances').where('resetAt', '<=', clock.now().toISOString()).execute();
}
