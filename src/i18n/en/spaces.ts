export const spaces = {
  title: 'My spaces',
};
