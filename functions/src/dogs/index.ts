export { processDogWrite } from './processDogWrite';
