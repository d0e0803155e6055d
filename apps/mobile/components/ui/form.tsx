import { use } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Button, type ButtonProps } from './Button';
import { ErrorText, Field, type FieldProps } from './Field';
import { QuickInput } from './QuickInput';
import { TypedFields } from './unsaved';

interface InForm<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
}

export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  onChangeText,
  ...props
}: InForm<Values, Checked> & { name: Path<Values> } & FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const typed = use(TypedFields);
  return (
    <Field
      ref={ref}
      Input={QuickInput}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        if (text) typed?.add(name);
        else typed?.delete(name);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** A refusal that names none of the form's fields. */
export function FormError<Values extends FieldValues, Checked>({
  control,
}: InForm<Values, Checked>) {
  const { errors } = useFormState({ control });
  return <ErrorText error={errors.root?.refusal?.message} />;
}

/** The form's button, busy while it submits, with `FormError` above it. */
export function SubmitButton<Values extends FieldValues, Checked>({
  control,
  ...props
}: InForm<Values, Checked> & ButtonProps) {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button needsNetwork loading={isSubmitting} {...props} />
    </>
  );
}
