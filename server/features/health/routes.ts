import { checkHealth } from '@heartnote/domain/contracts/health';
import { sql } from 'kysely';
import { DONE, type Route, route } from '../../http/route';

export const healthRoutes: Route[] = [
  route(checkHealth, async ({ db }) => {
    await sql`select 1`.execute(db);
    return DONE;
  }),
];
