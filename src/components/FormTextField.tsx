import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
}

/** A TextField bound to one field of a form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...fieldProps}
    />
  );
}
