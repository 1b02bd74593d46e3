import { useSessionStore } from '@/stores/sessionStore';
import { useWrite, type Write } from './useWrite';

/** A write whose reply is kept on the phone, unless the diner has signed in or out while it was on its way. */
export function usePersonalWrite<Input, Result>(
  write: (input: Input, idempotencyKey: string) => Promise<Result>,
  keep: (result: Result) => Promise<void>,
): Write<Input, Result> {
  return useWrite(async (input: Input, idempotencyKey) => {
    const { token } = useSessionStore.getState();
    const result = await write(input, idempotencyKey);
    if (token === useSessionStore.getState().token) await keep(result);
    return result;
  });
}
