import type {Browser} from '@playwright/test';

import {CLERK_LOGIN, MANAGER_LOGIN} from '../../dev/testLogins';
import {CustomerApi} from './CustomerApi';
import {API_URL} from './environment';
import {test as baseTest} from './fixtures';
import {StaffConsole} from './StaffConsole';

export {expect} from '@playwright/test';

type ConsoleFixtures = {clerk: StaffConsole; manager: StaffConsole; customerApi: CustomerApi};

function createConsoleFixture(login: typeof CLERK_LOGIN) {
  return async (
    {browser}: {browser: Browser},
    provideFixture: (staffConsole: StaffConsole) => Promise<void>,
  ) => {
    const context = await browser.newContext({
      baseURL: API_URL,
      viewport: {width: 1024, height: 768},
    });
    const staffConsole = new StaffConsole(await context.newPage());
    await staffConsole.signIn(login);
    await provideFixture(staffConsole);
    await context.close();
  };
}

export const test = baseTest.extend<ConsoleFixtures>({
  clerk: createConsoleFixture(CLERK_LOGIN),
  manager: createConsoleFixture(MANAGER_LOGIN),

  async customerApi({request}, provideFixture) {
    const customerApi = new CustomerApi(request);
    await customerApi.signIn();
    await provideFixture(customerApi);
  },
});
