import { z, type ZodType } from 'zod';
import { parseReply, send } from './client';

/** Something that the app reads from the server and keeps for offline use. */
export interface Resource<T> {
  /** Its path on the server, without the slash. It names the stored copy too. */
  name: string;
  /** Called when a reply comes, so that drawing the phone's copy builds no schema. */
  schema: () => ZodType<T>;
  /** It belongs to the member or the device, so it is dropped when either changes. */
  personal?: boolean;
  /** A smaller form for the phone's storage. */
  packing?: { pack(value: T): unknown; unpack(packed: unknown): T };
}

export interface Fetched<T> {
  value: T;
  etag?: string;
}

/** A list in which a bad row is skipped. A list of nothing but bad rows is malformed. */
export function listOf<T>(row: ZodType<T>): ZodType<T[]> {
  return z.array(z.unknown()).transform((rows, context) => {
    const good = rows.flatMap((candidate) => row.safeParse(candidate).data ?? []);
    if (good.length === 0 && rows.length > 0) context.addIssue('No row could be read');
    return good;
  });
}

/** Returns `known` itself when the server still has the same, so nothing is parsed or stored again. */
export async function fetchResource<T>(resource: Resource<T>, known?: Fetched<T>): Promise<Fetched<T>> {
  const reply = await send({ url: `/${resource.name}`, personal: resource.personal, etag: known?.etag });
  if (reply.status === 304 && known) return known;
  return { value: parseReply(reply.data, resource.schema()), etag: reply.headers.etag as string | undefined };
}
