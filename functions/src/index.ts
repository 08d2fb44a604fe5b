export * from './import';
export * from './photos';
export * from './search';
