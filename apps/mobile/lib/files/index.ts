export { pickDocument } from './pickDocument';
export { saveFile } from './saveFile';
export type { ChosenFile } from './types';
