export const albumHandlers = [];
