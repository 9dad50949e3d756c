/** The staff accounts that server/dev/logins.py seeds. */
export const MANAGER_LOGIN = {email: 'manager@example.com', password: 'dzifa-development'};
export const CLERK_LOGIN = {...MANAGER_LOGIN, email: 'clerk@example.com'};
