export const notificationHandlers = [];
