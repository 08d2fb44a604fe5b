export { searchAddress } from './searchAddress';
