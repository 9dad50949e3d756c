import {test as baseTest} from '@playwright/test';

import {MANAGER_LOGIN} from '../../dev/testLogins';
import {API_URL} from './environment';
import {Shopper} from './Shopper';
import {StaffApi} from './StaffApi';

export {expect} from '@playwright/test';

export const test = baseTest.extend<{shopper: Shopper; staffApi: StaffApi}>({
  async shopper({page}, provideFixture) {
    const shopper = new Shopper(page);
    await shopper.launchApp();
    await provideFixture(shopper);
  },

  async staffApi({playwright, request}, provideFixture) {
    const response = await request.post(`${API_URL}/staff/auth/sign-in`, {data: MANAGER_LOGIN});
    const context = await playwright.request.newContext({
      baseURL: API_URL,
      extraHTTPHeaders: {Authorization: `Bearer ${(await response.json()).token}`},
    });
    await provideFixture(new StaffApi(context));
    await context.dispose();
  },
});
