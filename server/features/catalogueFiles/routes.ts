import { exportCatalogue, importCatalogue } from '@heartnote/domain/contracts/catalogueFiles';
import { sendCsv } from '../../http/csv';
import { invalid } from '../../http/refusal';
import { type Route, route } from '../../http/route';
import { exportFile } from './exportFile';
import { importFile } from './importFile';

export const catalogueFileRoutes: Route[] = [
  route(importCatalogue, (context, { caller, query, request }) => {
    if (!Buffer.isBuffer(request.body)) {
      throw invalid('file', 'Send the file as the body, with the type text/csv');
    }
    return importFile(context, request.body, { ...query, storeId: caller.storeId, actorId: caller.id });
  }),

  route(exportCatalogue, async ({ db }, { caller, reply }) =>
    sendCsv(reply, 'catalogue.csv', await exportFile(db, caller.storeId)),
  ),
];
