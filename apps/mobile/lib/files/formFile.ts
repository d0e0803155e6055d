import type { LocalFile } from './types';

declare global {
  interface FormData {
    /** React Native reads the file from its `uri` as it sends the request. */
    append(name: string, file: LocalFile): void;
  }
}

export async function appendFile(form: FormData, { uri, name, type }: LocalFile): Promise<void> {
  form.append('file', { uri, name, type });
}
