export * from './matchStatistics';
