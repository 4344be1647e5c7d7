import { type SpotFields, spotFieldsSchema } from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { updateDraftValues } from '@/services/drafts.service';
import type { SpotDraft } from '@/types/draft.types';

/** The spot form, which copies every change into its draft. */
export function useDraftForm({ spotId, values }: SpotDraft): UseFormReturn<SpotFields> {
  const form = useForm<SpotFields>({
    resolver: zodResolver(spotFieldsSchema),
    defaultValues: values,
    mode: 'onChange',
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (formState) => updateDraftValues(spotId, formState.values),
      }),
    [form, spotId],
  );

  return form;
}
