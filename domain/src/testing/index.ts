export * from './matchAction';
export * from './testMatch';
export * from './testPoints';
export * from './testView';
