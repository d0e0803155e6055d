import type { LocalFile } from './types';

export async function appendFile(form: FormData, { uri, name }: LocalFile): Promise<void> {
  const response = await fetch(uri);
  form.append('file', await response.blob(), name);
}
