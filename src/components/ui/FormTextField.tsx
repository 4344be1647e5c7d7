import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SERVER_ERROR_TYPE } from '@/hooks/useFormSubmit';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'trailing'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shown when the schema rejects the value. The schema's own messages are for developers. */
  invalidMessage: string;
  isPassword?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  isPassword = false,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);

  const passwordProps: Partial<TextFieldProps> = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="plain"
        color="muted"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'password.hide' : 'password.show')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={error && (error.type === SERVER_ERROR_TYPE ? error.message : invalidMessage)}
      {...(isPassword && passwordProps)}
      {...props}
    />
  );
}
