import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { MINUTE } from '@heartnote/domain/durations';
import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Config } from '../config';
import { answerError } from './answerError';
import { loggerOptions } from './logging';
import { serveOpenApi } from './openApi';
import { notFound } from './refusal';

const JSON_BODY_LIMIT = 100 * 1024;

function acceptBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients label an empty POST as JSON or as a form.
  app.addContentTypeParser<string>(
    ['application/json', 'application/x-www-form-urlencoded'],
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done),
  );
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}

/** A Fastify app with everything that is the same for all routes. */
export async function setUpHttp(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(config),
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: JSON_BODY_LIMIT,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: answerError,
  });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  // The type provider's own serializer encodes, which goes through each answer twice.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  acceptBodies(app);

  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], threshold: 8192, globalDecompression: false });
  if (config.CORS_ORIGINS) {
    await app.register(cors, {
      origin: config.CORS_ORIGINS.split(',').map((origin) => origin.trim()),
      methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag'],
      maxAge: 7200,
    });
  }
  await serveOpenApi(app);
  return app;
}
