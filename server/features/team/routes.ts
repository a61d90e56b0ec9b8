import { listTeam, putOnTeam, removeFromTeam } from '@heartnote/domain/contracts/team';
import { transact } from '../../db/transact';
import { type Route, route } from '../../http/route';
import { withRoster } from '../schedule/roster';
import { dismiss } from './leaving';
import { teamOf } from './members';
import { enrol } from './membership';

export const teamRoutes: Route[] = [
  route(listTeam, async ({ db }, { caller }) => ({
    items: await teamOf(db, caller.storeId).orderBy('name').execute(),
  })),

  route(putOnTeam, (context, { caller, body }) => transact(context, (tx) => enrol(tx, caller.storeId, body))),

  route(removeFromTeam, (context, { caller, params }) =>
    withRoster(context, caller, (roster) => dismiss(roster, params.userId)),
  ),
];
