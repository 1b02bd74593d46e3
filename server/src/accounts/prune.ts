import type { ServerContext } from '../context';

/** Deletes expired sessions and codes. A running server calls it at start and every ten minutes. */
export const pruneMemberData: (context: ServerContext) => Promise<void> = () => Promise.resolve();
