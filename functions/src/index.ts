export * from './import';
export * from './photos';
export * from './search';
export * from './accounts';
export * from './ratings';
