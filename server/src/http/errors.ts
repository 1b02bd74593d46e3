import { type FieldError, isFieldError } from '@restaurant-coupon/core/contract/fieldMessages';
import { pickLanguage } from '@restaurant-coupon/core/text/language';
import { SECOND } from '@restaurant-coupon/core/time/japanTime';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { isOutage } from '../db/errors';
import { logFailure } from '../log';
import { withCommonHeaders } from './headers';
import { invalidInput, Refusal } from './refusal';

function fieldsAtFault({
  validation = [],
  validationContext = 'body',
}: FastifyError): Record<string, FieldError> {
  const faults = validation.flatMap(({ instancePath, params, message = '' }) => {
    const path = instancePath.slice(1).replaceAll('/', '.');
    const names = Array.isArray(params.keys) ? params.keys.map(String) : [path || validationContext];
    return names.map((name): [string, FieldError] => [name, isFieldError(message) ? message : 'invalid']);
  });
  // A field's first fault is the one shown.
  return Object.fromEntries(faults.reverse());
}

function asRefusal(error: FastifyError): Refusal {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(fieldsAtFault(error));
  if (statusCode === 413 || statusCode === 414) {
    return new Refusal(statusCode, 'too_large', {
      ja: '送信内容が大きすぎます',
      en: 'The request is too large',
    });
  }
  if (statusCode < 500) {
    return new Refusal(statusCode, 'malformed', {
      ja: 'リクエストを読み取れませんでした',
      en: 'The request could not be read. Send a valid address, and any body as application/json',
    });
  }
  if (isOutage(error)) {
    return new Refusal(503, 'unavailable', {
      ja: 'ただいまご利用いただけません。しばらくしてからお試しください',
      en: 'The service is unavailable. Try again shortly',
    });
  }
  return new Refusal(500, 'server_error', {
    ja: 'エラーが発生しました。もう一度お試しください',
    en: 'Something went wrong. Try again',
  });
}

export function errorHandler(context: ServerContext) {
  const { clock } = context;
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = asRefusal(error);
    const { retryAt } = refusal.details;
    const now = clock.now();
    if (refusal.status >= 500)
      logFailure(context, `${request.method} ${request.routeOptions.url ?? ''}`, error);
    if (retryAt !== undefined) reply.header('retry-after', Math.max(0, Math.ceil((retryAt - now) / SECOND)));
    withCommonHeaders(reply, clock)
      .code(refusal.status)
      .header('cache-control', 'no-store')
      .send(refusal.body(pickLanguage(request.headers['accept-language']?.split(',') ?? [])));
  };
}
