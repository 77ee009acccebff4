export * from './colors';
export * from './effects';
export * from './metrics';
export * from './typography';
