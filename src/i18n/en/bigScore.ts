export const bigScore = {};
