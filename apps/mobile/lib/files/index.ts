export { pickDocument } from './pickDocument';
export { saveFile } from './saveFile';
