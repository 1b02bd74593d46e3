import { useEffect } from 'react';
import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import type { WriteFailure } from './useWrite';

/** Shows the server's message for each field beside that field. */
export function useServerFieldErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  failure: WriteFailure | null,
): void {
  const fields = failure?.refusal?.fields;
  useEffect(() => {
    for (const [name, message] of Object.entries(fields ?? {})) setError(name as Path<Values>, { message });
  }, [fields, setError]);
}
