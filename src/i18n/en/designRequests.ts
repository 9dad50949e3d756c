export const designRequests = {
  title: 'My requests',
};
