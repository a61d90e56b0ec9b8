import { deleteMe, getMe, updateMe } from '@heartnote/domain/contracts/account';
import { transact } from '../../db/transact';
import { DONE, type Route, route } from '../../http/route';
import { room } from '../../live/rooms';
import { callerWhere, lockCaller } from '../auth/callers';
import { deleteAccount } from './deleteAccount';

export const accountRoutes: Route[] = [
  route(getMe, (_context, { caller }) => Promise.resolve(caller)),

  route(deleteMe, async (context, { caller }) => {
    await transact(context, (tx) => deleteAccount(tx, caller));
    return DONE;
  }),

  route(updateMe, (context, { caller, body: { name, biometricEnabled } }) =>
    transact(context, async (tx) => {
      await lockCaller(tx, caller.id);
      if (name !== undefined) {
        await tx.db.updateTable('users').set({ name }).where('id', '=', caller.id).execute();
        if (caller.storeId) tx.emit([room.team(caller.storeId)], { type: 'team' });
      }
      if (biometricEnabled !== undefined) {
        await tx.db
          .updateTable('sessions')
          .set({ biometricEnabled })
          .where('id', '=', caller.sessionId)
          .execute();
      }
      return callerWhere(tx.db, 'sessions.id', caller.sessionId);
    }),
  ),
];
