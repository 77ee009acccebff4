export * from './durations';
export * from './match';
export * from './protocol';
export * from './scoring';
export * from './spectator';
export * from './statistics';
