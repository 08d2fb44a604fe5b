export * from './photos';
export * from './search';
