export const inspire = {
  title: 'Inspire',
};
