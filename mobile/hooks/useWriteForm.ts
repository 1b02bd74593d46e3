import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { $ZodType } from 'zod/v4/core';
import type { Write } from './useWrite';

export interface WriteForm<Typed extends FieldValues, Checked> extends UseFormReturn<
  Typed,
  unknown,
  Checked
> {
  /** Sends the form if its schema accepts it, and otherwise marks the fields at fault. */
  submit: () => void;
}

/** A form that feeds a write. The server's message for a field shows beside it, as the schema's does. */
export function useWriteForm<Typed extends FieldValues, Checked>(
  schema: $ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  write: Pick<Write<NoInfer<Checked>, unknown>, 'submit' | 'pending' | 'failure'>,
): WriteForm<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });
  const { setError, handleSubmit } = form;
  const fields = write.failure?.refusal?.fields;
  useEffect(() => {
    for (const [name, message] of Object.entries(fields ?? {})) setError(name as Path<Typed>, { message });
  }, [fields, setError]);

  const send = handleSubmit((values) => {
    // The keyboard would cover the answer.
    Keyboard.dismiss();
    // The return key works even while the button is busy.
    if (!write.pending) write.submit(values);
  });
  return { ...form, submit: () => void send() };
}
