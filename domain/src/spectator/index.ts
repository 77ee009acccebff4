export * from './liveMatch';
export * from './matchProgress';
export * from './typedCode';
