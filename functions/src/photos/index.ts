export { servePhoto } from './servePhoto';
export { uploadPhoto } from './uploadPhoto';
