import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'error' | 'onBlur' | 'onChangeText' | 'ref' | 'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form. Each error message is a translation key, which may use `{{maxLength}}`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorMessage =
    error && t(error.message ?? '', { defaultValue: t('common.invalidValue'), maxLength: fieldProps.maxLength });

  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={errorMessage} {...fieldProps} />
  );
}
