import { DatabaseError } from 'pg';

export function isTakenId(error: unknown): boolean {
  return error instanceof DatabaseError && error.constraint?.endsWith('_pkey') === true;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === '40P01';
}

/** The connection failed, rather than the statement. `pg` gives its own such errors no code. */
export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof DatabaseError) return /^(08|53|57P|3D|55000)/.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOENT|NOTFOUND)/.test(code) ||
    /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(error.message)
  );
}
