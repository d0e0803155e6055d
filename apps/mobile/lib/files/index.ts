export { pickDocument } from './pickDocument';
export { saveFile } from './saveFile';
export type { DownloadedFile, LocalFile } from './types';
