import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, isTakenId } from '../db/errors';
import { invalid, notFound, Refusal } from './refusal';

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return invalid(field, issue.message ?? 'Is not valid');
  }
  if (error.statusCode === 413) return new Refusal('too_large', 'That is more than this call accepts');
  if (error.statusCode && error.statusCode < 500) return invalid('request', error.message);
  if (isTakenId(error)) return notFound('record');
  if (isDatabaseAway(error)) {
    return new Refusal('unavailable', 'The store cannot answer right now. Try again');
  }
  return new Refusal('internal', 'Something went wrong on our side. Try again');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = refusalFor(error);
  if (status >= 500 && !(error instanceof Refusal)) request.log.error({ err: error }, 'request failed');
  void reply.code(status).send(body);
}
