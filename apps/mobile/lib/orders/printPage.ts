import { printAsync } from 'expo-print';

// iOS rejects when the print dialog is merely closed, and shows any real fault itself.
export const printPage = (html: string): Promise<void> =>
  printAsync({ html }).catch(() => undefined);
