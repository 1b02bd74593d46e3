import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import type { DateRange } from './dateInputProps';
import { Field } from './Field';

interface Props<Values extends FieldValues, Output> extends DateRange {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** The form's value is a `YYYY-MM-DD` string, empty until a date is chosen. */
export function DateField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, label, hint, ...range } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DateInput
        {...range}
        label={label}
        value={field.value}
        invalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </Field>
  );
}
