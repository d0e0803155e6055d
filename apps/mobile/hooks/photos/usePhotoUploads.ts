import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { createUploadQueue, type QueueOptions } from '@/lib/photos/uploadQueue';
import { sessionStore } from '@/lib/session/session';
import { useStore } from '@/lib/store';

interface Options extends Omit<QueueOptions, 'initial'>, Partial<Pick<QueueOptions, 'initial'>> {
  /** Photos that the record already has. */
  initialUrls?: string[];
}

/** A form's photos, uploaded in the background. The options are read once. */
export function usePhotoUploads({ initialUrls = [], initial, ...options }: Options) {
  const [{ store, start, retryFailed, discardCopies, ...actions }] = useState(() =>
    createUploadQueue({
      ...options,
      initial: initial ?? initialUrls.map((url) => ({ key: url, url })),
    }),
  );
  const items = useStore(store);
  const online = useOnline();
  const expired = useStore(sessionStore)?.expired;

  useEffect(() => {
    start();
    return discardCopies;
  }, [start, discardCopies]);

  useEffect(() => {
    if (online && !expired) retryFailed();
  }, [online, expired, retryFailed]);

  return {
    ...actions,
    items,
    limit: options.limit,
    purpose: options.purpose,
    urls: items.flatMap(({ url }) => url ?? []),
    /** Whether every photo is on the server. */
    ready: items.every(({ status }) => status === 'done'),
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
