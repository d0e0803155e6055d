import { printAsync } from 'expo-print';

// iOS also rejects when the print dialog is merely closed.
const wasClosed = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const printPage = (html: string): Promise<void> =>
  printAsync({ html }).catch((error: unknown) => {
    if (!wasClosed(error)) throw error;
  });
