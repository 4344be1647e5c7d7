import { type SpotFields, spotFieldsSchema } from '@gingham/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { updateDraft } from '@/services/drafts.service';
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
        callback: ({ values: formValues }) =>
          updateDraft(spotId, (draft) =>
            shallow({ type: undefined, ...draft.values }, formValues)
              ? {}
              : { values: { ...formValues }, isModified: true },
          ),
      }),
    [form, spotId],
  );

  return form;
}
