import type { BatchFile } from '@marketplace/contract';
import { saveFile } from '@/lib/files';

export const saveBatchFile = ({ fileName, base64 }: BatchFile): Promise<void> =>
  saveFile({
    name: fileName,
    type: 'text/plain; charset=shift_jis',
    bytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer,
  });
