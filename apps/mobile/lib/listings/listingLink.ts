import { Share } from 'react-native';

/** Answers whether the link went to the clipboard instead of a share sheet. */
export async function shareLink(title: string, url: string): Promise<{ copied: boolean }> {
  await Share.share({ title, message: `${title}\n${url}` });
  return { copied: false };
}

/** The app has no need to open itself. */
export const openInApp: ((path: string) => void) | undefined = undefined;
