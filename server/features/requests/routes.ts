import {
  cancelRequest,
  closeRequest,
  createRequest,
  getRequest,
  listRequestQueue,
  listRequests,
} from '@heartnote/domain/contracts/requests';
import { type Route, route } from '../../http/route';
import { askFor, endRequest, readRequest, requestQueue, requestsOf } from './requests';

export const requestRoutes: Route[] = [
  route(createRequest, (context, { caller, body }) => askFor(context, caller.id, body)),

  route(listRequests, ({ db }, { caller, query }) => requestsOf(db, caller.id, query.cursor)),

  route(getRequest, ({ db }, { caller, params }) => readRequest(db, { id: params.id, userId: caller.id })),

  route(listRequestQueue, async (context, { caller }) => ({
    items: await requestQueue(context, caller.storeId),
  })),

  route(cancelRequest, (context, { caller, params }) =>
    endRequest(context, { id: params.id, userId: caller.id }, 'cancelled'),
  ),

  route(closeRequest, (context, { caller, params }) =>
    endRequest(context, { id: params.id, storeId: caller.storeId }, 'closed'),
  ),
];
