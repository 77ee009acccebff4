export const phoneScoring = {};
