import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form"

import { TextField, type TextFieldProps } from "./TextField"

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: FieldPath<Values>
}

/** A TextField whose value and validation error come from a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...textFieldProps}
        />
      )}
    />
  )
}
