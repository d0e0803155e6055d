// Plain JavaScript, because a worker thread starts without the TypeScript loader.
import decode from 'heic-decode';
import { parentPort, workerData } from 'node:worker_threads';

const [image] = await decode.all({ buffer: workerData.data });
if (image.width * image.height > workerData.maxPixels) {
  parentPort.postMessage(null);
} else {
  const pixels = await image.decode();
  parentPort.postMessage(pixels, [pixels.data.buffer]);
}
