import type { SpotFields } from '@gingham/contract';
import { useState } from 'react';

import { publishDraft, type UploadProgress } from '@/services/draft-publishing.service';
import { findDraft } from '@/services/drafts.service';
import { restartQueries, SPOT_LISTS_KEY } from '@/services/query-client';

import { useWriteAction, type WriteAction } from './useWriteAction';

interface PublishRequest {
  fields: SpotFields;
  signal: AbortSignal;
}

interface DraftPublishingOptions {
  spotId: string;
  onPublished: (fields: SpotFields) => void;
  onRetry: () => void;
}

interface DraftPublishing extends WriteAction<PublishRequest> {
  /** The upload in progress, if any. */
  uploadProgress: UploadProgress | null;
}

export function useDraftPublishing({
  spotId,
  onPublished,
  onRetry,
}: DraftPublishingOptions): DraftPublishing {
  const [uploadProgress, setUploadProgress] = useState<UploadProgress | null>(null);

  async function publishFields({ fields, signal }: PublishRequest): Promise<void> {
    const draft = findDraft(spotId);
    if (!draft) throw new Error(`No draft exists for spotId ${spotId}`);
    try {
      await publishDraft(draft, fields, { signal, onProgress: setUploadProgress });
    } finally {
      setUploadProgress(null);
      void restartQueries([SPOT_LISTS_KEY]);
    }
  }

  const action = useWriteAction({
    signInReason: 'addSpot',
    write: publishFields,
    onSuccess: (_result, { fields }) => onPublished(fields),
    onRetry,
  });

  return { ...action, uploadProgress };
}
