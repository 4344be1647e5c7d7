import type { Translation } from '../i18n/locales/en.ts';
import type { Page } from './page-renderer.ts';

export type FormErrorKey = keyof Translation['deletionPage']['errors'];

interface DeletionFormState {
  step: 'email' | 'code';
  email?: string;
  code?: string;
  errorKey?: FormErrorKey;
}

export function createDeletionFormPage({
  step,
  email = '',
  code = '',
  errorKey,
}: DeletionFormState): Page {
  return (t) => ({
    template: step === 'email' ? 'deletionEmailPage' : 'deletionCodePage',
    title: t('deletionPage.labels.title'),
    labels: t('deletionPage.labels', { returnObjects: true }),
    codeSentText: t('deletionPage.codeSent', { email }),
    email,
    code,
    error: errorKey && t(`deletionPage.errors.${errorKey}`),
  });
}

export function createDeletionResultPage(result: 'deleted' | 'noAccount'): Page {
  return (t) => ({
    template: 'noticePage',
    ...t(`deletionPage.${result}`, { returnObjects: true }),
  });
}
