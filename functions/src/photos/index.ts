export { servePhoto } from './servePhoto';
