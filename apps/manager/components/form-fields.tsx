import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField, TimeField, type DateFieldProps } from './date-field';
import { SelectField, type SelectFieldProps } from './select-field';
import { TextField, type TextFieldProps } from './text-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field's own props, with the form supplying the value and the error. */
type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

function useBinding<Values extends FieldValues, Output>({ control, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value ?? null, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>(
  props: Bound<SelectFieldProps<string>, Values, Output>,
) {
  return <SelectField<string> {...props} {...useBinding(props)} />;
}

export function FormDateField<Values extends FieldValues, Output>(
  props: Bound<DateFieldProps, Values, Output>,
) {
  return <DateField {...props} {...useBinding(props)} />;
}

export function FormTimeField<Values extends FieldValues, Output>(
  props: Bound<DateFieldProps, Values, Output>,
) {
  return <TimeField {...props} {...useBinding(props)} />;
}
