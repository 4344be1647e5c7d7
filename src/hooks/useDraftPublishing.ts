import type { SpotFields } from '@gingham/contract';
import { useEffect, useRef, useState } from 'react';

import { publishDraft, type UploadProgress } from '@/services/draft-publishing.service';
import { findDraft } from '@/services/drafts.service';
import { restartQueries, SPOT_LISTS_KEY } from '@/services/query-client';

import { useWriteAction, type WriteAction } from './useWriteAction';

interface DraftPublishingOptions {
  spotId: string;
  onPublished: (fields: SpotFields) => void;
  onRetry: () => void;
}

interface DraftPublishing extends WriteAction<SpotFields> {
  /** The upload in progress, if any. */
  uploadProgress: UploadProgress | null;
}

export function useDraftPublishing({
  spotId,
  onPublished,
  onRetry,
}: DraftPublishingOptions): DraftPublishing {
  const [uploadProgress, setUploadProgress] = useState<UploadProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function publishFields(fields: SpotFields): Promise<void> {
    const draft = findDraft(spotId);
    if (!draft) throw new Error(`No draft exists for spotId ${spotId}`);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      await publishDraft(draft, fields, { signal, onProgress: setUploadProgress });
    } finally {
      setUploadProgress(null);
      void restartQueries([SPOT_LISTS_KEY]);
    }
  }

  const isFormClosed = (): boolean => abortControllerRef.current?.signal.aborted ?? false;
  const action = useWriteAction({
    signInReason: 'addSpot',
    write: publishFields,
    onSuccess: (_result, fields) => {
      if (!isFormClosed()) onPublished(fields);
    },
    onError: isFormClosed,
    onRetry,
  });

  return { ...action, uploadProgress };
}
