import { errorCodes } from 'fastify';
import { invalidInput } from './refusal';
import type { App } from './routes';

// PostgreSQL refuses NUL, and neither database can keep half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

function unstorableField(input: unknown): string | undefined {
  if (typeof input !== 'object' || input === null) return undefined;
  for (const name in input) {
    const pending = [(input as Record<string, unknown>)[name]];
    for (const item of pending) {
      if (typeof item === 'string' && UNSTORABLE.test(item)) return name;
      if (typeof item === 'object' && item !== null) pending.push(...(Object.values(item) as unknown[]));
    }
  }
  return undefined;
}

/** Bodies are JSON. An empty one is no body, whatever type the client gave it. */
export function readInput(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    done(bytes.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(), undefined);
  });

  app.addHook('preValidation', ({ body, query, params }, _reply, done) => {
    const field = unstorableField(body) ?? unstorableField(query) ?? unstorableField(params);
    done(field === undefined ? undefined : invalidInput({ [field]: 'invalid' }));
  });
}
