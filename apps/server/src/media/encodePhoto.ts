import { MAX_PHOTO_PIXELS } from '@marketplace/contract';
import { fileTypeFromBuffer } from 'file-type';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal, refuseField } from '../platform/errors';

const FULL_SIDE = 1600;
/** The small print of ID cards and customs papers must stay readable. */
const DOCUMENT_SIDE = 2400;
const CARD_SIDE = 480;
const MAX_CARD_BYTES = 30_000;

const READ_BY_SHARP = ['jpg', 'png', 'webp', 'avif'];

// Bounds memory, and leaves threads of Node's pool free for files and DNS.
const inTurn = pLimit(2);

sharp.cache(false);

type Pixels = { data: Uint8ClampedArray; width: number; height: number };

/** sharp's builds have no HEVC decoder. This one is WebAssembly, so it gets a thread of its own. */
async function openHeic(data: Buffer): Promise<Sharp> {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: { data, maxPixels: MAX_PHOTO_PIXELS },
    execArgv: [],
    stdout: true,
  });
  const [pixels] = (await once(worker, 'message').finally(() => worker.terminate())) as [
    Pixels | null,
  ];
  if (!pixels) refuseField('file', 'image_too_large');
  return sharp(pixels.data, { raw: { width: pixels.width, height: pixels.height, channels: 4 } });
}

async function open(data: Buffer): Promise<Sharp> {
  const format = (await fileTypeFromBuffer(data))?.ext ?? '';
  if (format === 'heic') return openHeic(data);
  if (!READ_BY_SHARP.includes(format)) refuseField('file', 'not_an_image');
  const image = sharp(data, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_PHOTO_PIXELS) refuseField('file', 'image_too_large');
  return image;
}

const shrink = (image: Sharp, side: number) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

/** Decodes once, upright. Bare pixels carry no metadata, so no version made from them has any. */
async function decode(data: Buffer, side: number): Promise<() => Sharp> {
  try {
    const upright = (await open(data))
      .autoOrient()
      .flatten({ background: 'white' })
      .toColourspace('srgb');
    const { data: pixels, info } = await shrink(upright, side)
      .raw()
      .toBuffer({ resolveWithObject: true });
    return () =>
      sharp(pixels, { raw: { width: info.width, height: info.height, channels: info.channels } });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    refuseField('file', 'image_damaged');
  }
}

async function encodeCard(image: () => Sharp, side = CARD_SIDE, quality = 75): Promise<Buffer> {
  const card = await shrink(image(), side).webp({ quality, effort: 2 }).toBuffer();
  if (card.length < MAX_CARD_BYTES) return card;
  return encodeCard(image, Math.round(side * 0.88), Math.max(quality - 12, 40));
}

async function encodeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await shrink(image, 48)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export const encodePublicPhoto = (data: Buffer) =>
  inTurn(async () => {
    const image = await decode(data, FULL_SIDE);
    const [full, card, thumbhash] = await Promise.all([
      image().jpeg({ quality: 82 }).toBuffer(),
      encodeCard(image),
      encodeThumbhash(image()),
    ]);
    return { full, card, thumbhash };
  });

export const encodePrivatePhoto = (data: Buffer): Promise<Buffer> =>
  inTurn(async () => (await decode(data, DOCUMENT_SIDE))().jpeg({ quality: 88 }).toBuffer());
