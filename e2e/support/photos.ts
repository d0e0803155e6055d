import sharp from 'sharp';
import type { TestFile } from './api';

let made = 0;

/** A real JPEG of a vase, in a new colour each time. `setFiles` takes it as it is. */
export async function jpeg(): Promise<TestFile> {
  const hue = (++made * 67) % 360;
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
    <rect width="800" height="800" fill="hsl(${hue},45%,88%)"/>
    <path d="M330 150h140c-40 150 130 170 110 340c-10 90-60 130-90 170h-180c-30-40-80-80-90-170c-20-170 150-190 110-340z" fill="hsl(${hue},50%,42%)"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(picture)).jpeg().toBuffer();
  return { name: `photo-${made}.jpg`, mimeType: 'image/jpeg', buffer };
}
