export const account = {
  title: 'Account',
  shopping: 'Shopping',
  signOut: 'Sign out',
};
