import type { MediaPurpose } from '@marketplace/contract';
import { randomUUID } from 'expo-crypto';
import { isRefusal } from '@/lib/api';
import { createStore } from '@/lib/store';
import type { LocalPhoto } from './localPhoto';
import { discardCopy, forgetPhoto, keepPhoto } from './photoFiles';
import { sendPhoto, shrinkIfPossible } from './uploadPhoto';

/** A photo is on this device (`uri`), on the server (`url`), or both. */
export interface KnownPhoto {
  key: string;
  uri?: string;
  url?: string;
}

export interface PhotoUpload extends KnownPhoto {
  status: 'uploading' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

export interface QueueOptions {
  purpose: MediaPurpose;
  /** With a limit of 1, a new photo replaces the old. */
  limit: number;
  initial: KnownPhoto[];
  /** The account whose draft keeps these photos on the device. Without it, none is kept. */
  keepFor?: string;
}

const waiting = { status: 'uploading', progress: 0, url: undefined, error: undefined } as const;

/** Whether trying again could help: a bad file stays bad. */
export const canRetry = ({ status, error }: PhotoUpload): boolean =>
  status === 'failed' &&
  !isRefusal(error, 'not_an_image', 'image_damaged', 'image_too_large', 'image_too_complex');

/**
 * Photos in order, each shrunk and then uploaded. One is shrunk at a time to spare memory, and one
 * is sent at a time so that a weak connection finishes some instead of timing out on all.
 */
export function createUploadQueue({ purpose, limit, initial, keepFor }: QueueOptions) {
  const store = createStore<PhotoUpload[]>(
    initial.map((photo) =>
      photo.url ? { ...photo, status: 'done', progress: 1 } : { ...photo, ...waiting },
    ),
  );
  const unstarted = store.get().filter(({ url }) => !url);
  let shrinking = Promise.resolve();
  let sending = Promise.resolve();

  const find = (key: string) => store.get().find((photo) => photo.key === key);
  const change = (key: string, changes: Partial<PhotoUpload>) =>
    store.set(store.get().map((photo) => (photo.key === key ? { ...photo, ...changes } : photo)));

  function send(key: string) {
    change(key, waiting);
    sending = sending.then(async () => {
      const uri = find(key)?.uri;
      if (!uri) return;
      try {
        const url = await sendPhoto(uri, purpose, (progress) => change(key, { progress }));
        change(key, { url, status: 'done' });
      } catch (error) {
        change(key, { error, status: 'failed' });
      }
    });
  }

  async function prepare(key: string, original: string) {
    const uri = await shrinkIfPossible(original);
    // A full disk costs the draft its own copy, and must not cost the upload too.
    if (keepFor && find(key)) await keepPhoto(keepFor, key, uri).catch(() => undefined);
    if (!find(key)) return release({ key, uri });
    change(key, { uri });
    if (uri !== original) discardCopy(original);
    send(key);
  }

  function release({ key, uri }: KnownPhoto) {
    if (uri) discardCopy(uri);
    if (keepFor) void forgetPhoto(keepFor, key);
  }

  function remove(key: string) {
    const photo = find(key);
    store.set(store.get().filter((other) => other !== photo));
    if (photo) release(photo);
  }

  const clear = () => store.get().forEach(({ key }) => remove(key));

  return {
    store,
    remove,
    clear,
    retry: send,

    /** Sends the photos that a restored draft had not uploaded. */
    start: () => unstarted.splice(0).forEach(({ key }) => send(key)),

    add(photos: LocalPhoto[]) {
      if (limit === 1 && photos.length > 0) clear();
      for (const { uri } of photos.slice(0, limit - store.get().length)) {
        const key = randomUUID();
        store.set([...store.get(), { key, ...waiting }]);
        shrinking = shrinking.then(() => prepare(key, uri));
      }
    },

    move(key: string, to: number) {
      const photo = find(key);
      if (!photo) return;
      const others = store.get().filter((other) => other !== photo);
      store.set([...others.slice(0, to), photo, ...others.slice(to)]);
    },

    retryFailed() {
      for (const { key } of store.get().filter(canRetry)) send(key);
    },

    /** Sends this device's copies afresh, for when the server has dropped unused uploads. */
    uploadAgain() {
      for (const { key, uri } of store.get()) if (uri) send(key);
    },

    /** The photos, once none is on its way. */
    async settled(): Promise<PhotoUpload[]> {
      await shrinking;
      await sending;
      return store.get();
    },

    /** Deletes the passing copies. A draft's own stay. */
    discardCopies() {
      for (const { uri } of store.get()) if (uri) discardCopy(uri);
    },
  };
}
