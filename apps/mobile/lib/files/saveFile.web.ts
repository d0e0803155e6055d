import { MINUTE } from '@marketplace/contract';
import type { DownloadedFile } from './types';

export async function saveFile({ bytes, name, type }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
