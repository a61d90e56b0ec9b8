import { type Expression, sql } from 'kysely';

/** For `column = anyOf(ids)`. Unlike `in`, it is one parameter, however many or few the ids. */
export function anyOf(ids: string[]): Expression<string> {
  return sql`any(${ids})`;
}
