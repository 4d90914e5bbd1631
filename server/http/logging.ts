import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

// Logs are built from an allowlist. URLs, headers, bodies and error messages can all hold
// secrets or user text: PostgreSQL quotes the values it refuses, and SMTP servers the recipient.

export type LogStream = { write(line: string): void };

type LoggedError = Error & { code?: string; constraint?: string; responseCode?: number };

function serializeError(error: LoggedError) {
  const { code, constraint, responseCode, message = '', stack = '' } = error;
  const frames = stack.replace(message, '').match(/^ {4}at .*$/gm) ?? [];
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: frames.join('\n'),
    code,
    constraint,
    responseCode,
  };
}

/** Logs one line for each request, which names the route's pattern instead of the URL. */
class RequestLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  }
}

export function getLoggingOptions(
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: stream ? { stream, serializers: { err: serializeError } } : false,
    logController: new RequestLogController({ disableRequestLogging: true }),
  };
}
