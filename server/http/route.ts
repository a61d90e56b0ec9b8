import type { Endpoint, OutputOf, ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { authorize, type CallerWith } from './authorize';
import { schemaOf } from './openApi';

export type Call<E extends Endpoint> = ParsedInputOf<E> & {
  caller: CallerWith<E['access']>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Gives the contract's output, or the reply if it has sent something else itself. */
type Handler<E extends Endpoint> = (context: Context, call: Call<E>) => Promise<OutputOf<E> | FastifyReply>;

export type Route = (app: FastifyInstance, context: Context) => void;

export const DONE = { ok: true } as const;

/** Serves a contract: checks the role, then the input, and lets out only the fields that it names. */
export function route<E extends Endpoint>(contract: E, handle: Handler<E>): Route {
  return (app, context) => {
    app.route({
      method: contract.method,
      url: contract.path,
      schema: schemaOf(contract),
      bodyLimit: contract.file?.maxBytes,
      async onRequest(request, reply) {
        // Otherwise a phone's HTTP cache would keep an account's data after sign-out.
        void reply.header('cache-control', 'no-store');
        request.setDecorator('caller', await authorize(context, contract, request.headers.authorization));
      },
      preValidation(request, _reply, next) {
        // A call whose fields are all optional may come with no body.
        request.body ??= {};
        next();
      },
      handler(request, reply) {
        const { params, query, body } = request;
        const call = { params, query, body, caller: request.getDecorator('caller'), request, reply };
        return handle(context, call as Call<E>);
      },
    });
  };
}
