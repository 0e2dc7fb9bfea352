import type { ErrorBody } from '@field-team-tracker/core/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/failures';
import { ApiError, refused } from './errors';

const MOST_FIELDS = 20;

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, details } = error instanceof ApiError ? error : explain(error, request);
  if (status >= 500 && !(error instanceof ApiError)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (details.retryAfterS) reply.header('retry-after', details.retryAfterS);
  const body: ErrorBody = { code, message, fields: details.fields };
  return reply.status(status).type('application/json').send(body);
}

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.validation) return explainFields(error.validation);
  if (error.statusCode === 413) {
    const megabytes = Math.round(request.routeOptions.bodyLimit / 2 ** 20);
    return new ApiError(413, 'too_large', `This is over the limit of ${megabytes} MB.`);
  }
  if (error.statusCode === 415) {
    const [type = 'application/json'] = request.routeOptions.schema?.consumes ?? [];
    return refused('unreadable', `Send the body with Content-Type: ${type}.`);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY')
    return refused('unreadable', 'The body is not valid JSON.');
  if (error.statusCode && error.statusCode < 500)
    return refused('unreadable', 'The request could not be read.');
  if (isOutage(error)) {
    const message = 'The server cannot use its database just now. Try again shortly.';
    return new ApiError(503, 'unavailable', message, { retryAfterS: 5 });
  }
  return new ApiError(500, 'server_error', 'Something went wrong on the server.');
}

function explainFields(problems: NonNullable<FastifyError['validation']>): ApiError {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'Check this value.' } of problems.slice(0, MOST_FIELDS)) {
    // A list's field is blamed for its items.
    const field = instancePath.slice(1).replace(/\/\d+/g, '').replaceAll('/', '.');
    if (field) fields[field] ??= message;
  }
  const [message] = Object.values(fields);
  if (message) return new ApiError(422, 'invalid', message, { fields });
  const unknown = problems.find(({ keyword }) => keyword === 'unrecognized_keys');
  return refused('invalid', unknown?.message ?? 'Send a JSON object.');
}
