import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/** Providers and PostgreSQL quote their input in errors, which would log codes and phone numbers. */
function withoutLongNumbers(text: string): string {
  return text.replace(/\d(?:[ ()-]{0,2}\d){5,}/g, '[number]');
}

export function loggerOptions({ LOG_LEVEL }: Config): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    serializers: {
      // The route's pattern only: a pickup search puts phone numbers in the query.
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error: unknown) => {
        const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error));
        return { type: name, message: withoutLongNumbers(message), stack: withoutLongNumbers(stack) };
      },
    },
  };
}
