import { LIMITS, type UpdateUser, updateUserSchema } from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { updateUser } from '@/services/account.service';

interface DisplayNameFormProps {
  onSaved: () => void;
}

export function DisplayNameForm({ onSaved }: DisplayNameFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useForm<UpdateUser>({
    resolver: zodResolver(updateUserSchema),
    defaultValues: { displayName: user?.displayName },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, {
    write: updateUser,
    onSuccess: onSaved,
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('displayName.title')}
        hint={t('displayName.hint')}
        invalidMessage={t('displayName.invalid', {
          min: LIMITS.displayNameMinLength,
          max: LIMITS.displayNameMaxLength,
        })}
        lengthLimit={LIMITS.displayNameMaxLength}
        autoComplete="nickname"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
