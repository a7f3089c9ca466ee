import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import * as v from 'valibot';
import { isDatabaseOutage } from '../database/outage';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

export const errorSchema = v.object({
  statusCode: v.number(),
  error: v.string(),
  message: v.string(),
});

/** An error whose `statusCode` and `message` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

function sendError(
  reply: FastifyReply,
  statusCode: number,
  message: string,
): void {
  reply
    .code(statusCode)
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode = 500, message } = error;
  if (statusCode < 500 || error instanceof HttpError) {
    sendError(reply, statusCode, message);
  } else if (isDatabaseOutage(error)) {
    reply.header('retry-after', OUTAGE_RETRY_AFTER_SECONDS);
    sendError(reply, 503, 'The database is unavailable');
  } else {
    // The route pattern is logged, because the URL can hold a search term.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'A request failed');
    sendError(reply, 500, 'The request failed; the server log has the cause');
  }
}

export function handleUnknownRoute(
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendError(reply, 404, 'No route matches the method and path');
}
