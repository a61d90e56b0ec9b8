import swagger from '@fastify/swagger';
import type { Access, Endpoint } from '@heartnote/domain/contracts/endpoint';
import { REFUSAL_STATUS } from '@heartnote/domain/contracts/refusals';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../package.json';

const WHO: Record<Access, string> = {
  anyone: 'anyone',
  signedIn: 'anyone signed in',
  staff: 'staff and managers',
  manager: 'managers',
};

export function schemaOf(contract: Endpoint): FastifySchema {
  const { path, summary, access, params, query, body, file, output, refusals = [] } = contract;
  const refused = refusals.map((code) => `${REFUSAL_STATUS[code]} \`${code}\``).join(', ');
  return {
    summary,
    description: `For ${WHO[access]}.${refused && ` Refusals: ${refused}.`}`,
    tags: path.split('/').slice(1, 2),
    security: access === 'anyone' ? [] : [{ accessToken: [] }],
    response: { 200: output },
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(file && { consumes: [file.mediaType] }),
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Heartnote', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
