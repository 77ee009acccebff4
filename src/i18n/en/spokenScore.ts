export const spokenScore = {};
