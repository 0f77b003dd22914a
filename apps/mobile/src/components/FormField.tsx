import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
  /** Shown when the schema refuses the value; its own messages are not translated. */
  invalid: string;
}

/** For addresses, which a keyboard must leave as they are typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function FormField<Values extends FieldValues>({
  control,
  name,
  invalid,
  ...props
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error && (error.type === 'sentence' ? error.message : invalid)}
      {...props}
    />
  );
}
