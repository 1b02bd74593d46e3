import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { HEADERS } from '@restaurant-coupon/core/contract/http';
import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import type { FastifyReply } from 'fastify';
import { digest } from '../digest';
import { CORS_HEADERS, NO_SNIFFING } from './headers';

/** Brotli's best qualities take seconds on megabytes, and the first request waits for it. */
function brotliQuality(bytes: number): number {
  if (bytes < 100_000) return 11;
  return bytes < 2_000_000 ? 9 : 5;
}

// zlib's asynchronous calls run off the event loop.
const ENCODERS = {
  br: (json: Buffer) =>
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: brotliQuality(json.length) },
    }),
  gzip: (json: Buffer) => promisify(gzip)(json),
  identity: (json: Buffer) => Promise.resolve(json),
};
type Encoding = keyof typeof ENCODERS;

const MAX_NEGOTIATED = 100;
const negotiated = new Map<string, Encoding>();

/** Clients send only a handful of different headers, so each is parsed once. */
function encodingFor(accepted = ''): Encoding {
  let encoding = negotiated.get(accepted);
  if (!encoding) {
    encoding = negotiate<Encoding>(accepted, ['br', 'gzip']) ?? 'identity';
    if (negotiated.size >= MAX_NEGOTIATED) negotiated.clear();
    negotiated.set(accepted, encoding);
  }
  return encoding;
}

interface Message {
  status: number;
  /** Names and values in turn, the form that Node writes fastest. */
  headers: string[];
  body?: Buffer;
}

const FOR_OTHER_ORIGINS = Object.entries(CORS_HEADERS).flat();

/** Goes round Fastify's reply, whose header handling would cost as much as the rest of the request. */
function write(reply: FastifyReply, { status, headers, body }: Message, now: Instant): void {
  const sent = [...headers, HEADERS.serverTime, String(now)];
  // Phones send no Origin, and have no use for these.
  if (reply.request.raw.headers.origin) sent.push(...FOR_OTHER_ORIGINS);
  reply.hijack().raw.writeHead(status, sent).end(body);
}

/** JSON that is serialised once, and compressed once in each encoding that is asked for. */
export class PreparedReply {
  readonly #json: Buffer;
  readonly #tag: string;
  readonly #notModified: Message;
  readonly #encoded: Partial<Record<Encoding, Message | Promise<Message>>> = {};

  constructor(value: unknown) {
    this.#json = Buffer.from(JSON.stringify(value));
    // From the content, so that every server gives the same tag.
    this.#tag = `"${digest(this.#json).slice(0, 22)}"`;
    const headers = {
      ...NO_SNIFFING,
      etag: `W/${this.#tag}`,
      vary: 'accept-encoding, origin',
      'cache-control': 'no-cache',
    };
    this.#notModified = { status: 304, headers: Object.entries(headers).flat() };
  }

  send(reply: FastifyReply, now: Instant): void {
    const { 'if-none-match': held, 'accept-encoding': accepted } = reply.request.raw.headers;
    const message =
      held === '*' || held?.includes(this.#tag) ? this.#notModified : this.#inEncoding(encodingFor(accepted));
    if (message instanceof Promise)
      message.then(
        (ready) => write(reply, ready, now),
        (error: unknown) => void reply.send(error),
      );
    else write(reply, message, now);
  }

  #inEncoding(encoding: Encoding): Message | Promise<Message> {
    return (this.#encoded[encoding] ??= ENCODERS[encoding](this.#json).then((body) => {
      const described = {
        'content-type': 'application/json; charset=utf-8',
        'content-length': String(body.length),
        ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      };
      const headers = [...this.#notModified.headers, ...Object.entries(described).flat()];
      return (this.#encoded[encoding] = { status: 200, headers, body });
    }));
  }
}
