export const account = {
  title: 'Account',
  guestTitle: 'Welcome to Dzifa',
  guestHelp: 'Sign in to order, save favourites and follow your orders.',
  unnamed: 'Welcome back',
  groups: {shopping: 'Shopping', home: 'Your home', settings: 'Settings'},
  askDesigner: 'Ask a designer',
  privacy: 'Privacy',
  privacyFailed: 'We couldn’t open your browser',
  signOut: 'Sign out',
  favourites: {
    title: 'Favourites',
  },
  notifications: {
    title: 'Notifications',
  },
  editProfile: {
    title: 'Edit profile',
  },
  deletion: {
    title: 'Delete account',
  },
};
