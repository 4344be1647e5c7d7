import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';

interface EmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Lets the screen carry the address over to its other forms. */
  onEmailChange: (email: string) => void;
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>({
  onEmailChange,
  ...props
}: EmailFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('signIn.email')}
      placeholder={t('signIn.emailPlaceholder')}
      invalidMessage={t('signIn.invalidEmail')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChange={({ nativeEvent }) => onEmailChange(nativeEvent.text)}
      {...props}
    />
  );
}
