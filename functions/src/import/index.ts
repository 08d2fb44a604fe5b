export { applyImport } from './applyImport';
export { exportPlaces } from './exportPlaces';
export { previewImport } from './previewImport';
