export const walks = {};
