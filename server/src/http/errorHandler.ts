import type {ErrorRequestHandler, Response} from 'express';
import {isInvalidValueError, isTransientDatabaseError} from '../db/errors.ts';
import {MailDeliveryError} from '../mail/mailer.ts';
import {isVolumeUnavailableError} from '../media/errors.ts';
import {ProblemError, type Problem} from './problems.ts';

const OUTAGE_RETRY = {retryAfterSeconds: 10};

/** Express and its body parsers mark errors in the request with a 4xx `status`. */
function convertRequestError(status: number): ProblemError {
  if (status === 413) {
    return new ProblemError('payload_too_large', 'The request body exceeds the size limit.');
  }
  if (status === 415) {
    return new ProblemError('unsupported_media_type', 'The request body must be UTF-8.');
  }
  return new ProblemError('malformed_request', 'The request URL or body cannot be parsed.');
}

export function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (error instanceof MailDeliveryError) {
    return error.isRecipientRejected
      ? new ProblemError('email_rejected', 'The SMTP server rejected the recipient address.')
      : new ProblemError('mail_unavailable', 'The SMTP server is unavailable.', OUTAGE_RETRY);
  }
  if (isInvalidValueError(error)) {
    return new ProblemError('validation_failed', 'A value is outside the supported range.');
  }
  const {status = 500} = Object(error) as {status?: number};
  if (status >= 400 && status < 500) {
    return convertRequestError(status);
  }
  if (isTransientDatabaseError(error) || isVolumeUnavailableError(error)) {
    return new ProblemError('service_unavailable', 'Storage is unavailable.', OUTAGE_RETRY);
  }
  return new ProblemError('internal_error', 'The request failed unexpectedly.');
}

/** Logs the error and sets the status and headers. `sendBody` writes the representation. */
export function createErrorHandler(
  sendBody: (response: Response, problem: Problem) => void,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    if (response.headersSent || request.socket.destroyed) {
      request.log.warn({err: error}, 'Response aborted');
      response.destroy();
      return;
    }
    const {problem} = convertToProblemError(error);
    if (problem.status >= 500) {
      request.log.error({err: error}, 'Request failed');
    }
    // A handler may have described a file before it failed.
    for (const headerName of ['Content-Disposition', 'Content-Length', 'Content-Type', 'ETag']) {
      response.removeHeader(headerName);
    }
    response.status(problem.status).set('Cache-Control', 'no-store');
    if (problem.status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    if (problem.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(problem.retryAfterSeconds));
    }
    sendBody(response, problem);
  };
}

export const handleApiError = createErrorHandler((response, problem) => {
  response.type('application/problem+json').json(problem);
});
