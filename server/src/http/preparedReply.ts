import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { digest } from '../digest';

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
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

/** JSON that is serialised once, and compressed once in each encoding that is asked for. */
export class PreparedReply {
  readonly #json: Buffer;
  readonly #tag: string;
  readonly #headers: Record<string, string>;
  readonly #encoded: Partial<Record<Encoding, Buffer | Promise<Buffer>>> = {};

  constructor(value: unknown) {
    this.#json = Buffer.from(JSON.stringify(value));
    // From the content, so that every server gives the same tag.
    this.#tag = `"${digest(this.#json).slice(0, 22)}"`;
    this.#headers = { etag: `W/${this.#tag}`, vary: 'accept-encoding', 'cache-control': 'no-cache' };
  }

  send({ headers }: FastifyRequest, reply: FastifyReply): void {
    reply.headers(this.#headers);
    const held = headers['if-none-match'];
    if (held === '*' || held?.includes(this.#tag)) {
      reply.code(304).send();
      return;
    }
    const encoding = negotiate(headers['accept-encoding'] ?? '', ENCODINGS);
    const sendBytes = (bytes: Buffer): void => {
      if (encoding) reply.header('content-encoding', encoding);
      reply.type('application/json; charset=utf-8').send(bytes);
    };
    const body = encoding ? this.#encode(encoding) : this.#json;
    if (body instanceof Promise) body.then(sendBytes, (error: unknown) => void reply.send(error));
    else sendBytes(body);
  }

  #encode(encoding: Encoding): Buffer | Promise<Buffer> {
    return (this.#encoded[encoding] ??= ENCODERS[encoding](this.#json).then(
      (bytes) => (this.#encoded[encoding] = bytes),
    ));
  }
}
