export const matchDetail = {};
