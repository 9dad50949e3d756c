export const favouriteHandlers = [];
