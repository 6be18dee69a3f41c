import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/** Binds a TextField, or another `component` with its props, to a react-hook-form field. */
export function FormTextField({
  control,
  name,
  component: Component = TextField,
  ...fieldProps
}) {
  const {field, fieldState} = useController({control, name});
  return (
    <Component
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => field.onChange(text)}
      onBlur={field.onBlur}
    />
  );
}
