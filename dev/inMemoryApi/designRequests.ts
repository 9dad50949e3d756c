export const designRequestHandlers = [];
