import type { RefusalBody } from '@restaurant-coupon/core/contract/http';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusedError } from '@/api/errors';
import { refreshResources } from '@/services/queryCache';
import { randomId } from '@/services/randomId';

export interface WriteFailure {
  /** Fit to show: the server's own words, or that it could not be reached. */
  message: string;
  /** Absent when the server could not be reached, so that a retry may help. */
  refusal?: RefusalBody;
}

export interface Write<Input, Result> {
  submit: (input: Input) => void;
  pending: boolean;
  result: Result | undefined;
  failure: WriteFailure | null;
  reset: () => void;
}

/**
 * A request that changes something. Until the server has answered it, submitting the same input
 * again carries the same idempotency key, so a retry after a lost reply doubles nothing.
 */
export function useWrite<Input, Result>(
  write: (input: Input, idempotencyKey: string) => Promise<Result>,
  onSuccess?: (result: Result) => unknown,
): Write<Input, Result> {
  const { t } = useTranslation();
  const unanswered = useRef(new Map<string, string>());
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: async (input: Input) => {
      const fingerprint = JSON.stringify([input]);
      const isRetry = unanswered.current.size > 0;
      const key = unanswered.current.get(fingerprint) ?? randomId();
      unanswered.current.set(fingerprint, key);
      try {
        const result = await write(input, key);
        unanswered.current.delete(fingerprint);
        // The signal is back, so the offline banner can go.
        if (isRetry) void refreshResources();
        return result;
      } catch (failure) {
        const refused = failure instanceof RefusedError;
        if (refused) unanswered.current.delete(fingerprint);
        // An unanswered write may have gone through, and a conflict means that the screen is out of date.
        if (!refused || failure.status === 409) void refreshResources();
        throw failure;
      }
    },
    onSuccess,
  });
  const refusal = error instanceof RefusedError ? error.refusal : undefined;
  // An ended session is answered by the sign-in screen, and is old news by the time the diner is back.
  const failed = error !== null && refusal?.code !== 'unauthorized';
  const failure = failed ? { message: refusal?.message ?? t('common.unreachable'), refusal } : null;
  return { submit: mutate, pending: isPending, result: data, failure, reset };
}
