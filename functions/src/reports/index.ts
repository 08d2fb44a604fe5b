export { submitReport } from './submitReport';
