import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/services/toast.service';
import type { SignInReason } from '@/stores/session.store';
import { RequestError, type RequestErrorCode } from '@/utils/request-error';

import { useWriteAction } from './useWriteAction';

/** Marks a field error whose message is already in the user's language. */
export const SERVER_ERROR_TYPE = 'server';

interface FormSubmitOptions<Values extends FieldValues, Result> {
  write: (values: Values) => Promise<Result>;
  signInReason?: SignInReason | null;
  onSuccess: (result: Result, values: Values) => void;
  /** The server errors to show beside a field rather than in a toast. */
  fieldByErrorCode?: Partial<Record<RequestErrorCode, FieldPath<Values>>>;
}

/** Validates a form and sends it as a write action. Retry sends the form's current values. */
export function useFormSubmit<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  { fieldByErrorCode = {}, ...options }: FormSubmitOptions<Values, Result>,
): { submitForm: () => void; isSubmitting: boolean } {
  function showFieldError(error: unknown): boolean {
    if (!(error instanceof RequestError)) return false;
    const fieldName = fieldByErrorCode[error.code];
    if (!fieldName) return false;
    // For invalid input, the field's own message is more specific than the error code's.
    const type = error.code === 'invalid_input' ? 'validate' : SERVER_ERROR_TYPE;
    form.setError(fieldName, { type, message: getErrorMessage(error) }, { shouldFocus: true });
    return true;
  }

  const action = useWriteAction({ ...options, onError: showFieldError, onRetry: submitForm });

  function submitForm(): void {
    void form.handleSubmit((values) => action.run(values))();
  }

  return { submitForm, isSubmitting: action.isPending };
}
