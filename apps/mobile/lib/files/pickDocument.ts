import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile } from './types';

/** Asks for one file of any type, since phones disagree on a CSV's. Answers `undefined` if none is chosen. */
export async function pickDocument(): Promise<ChosenFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { uri, name, size, mimeType } = asset;
  return { uri, name, size, type: mimeType || 'application/octet-stream' };
}
