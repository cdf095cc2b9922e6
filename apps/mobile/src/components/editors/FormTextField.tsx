import type { ComponentProps } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField } from "~/components/ui/TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form. The form's own validation message takes precedence over `error`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...fieldProps}
    />
  );
}
