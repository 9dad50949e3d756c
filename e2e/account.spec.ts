import {expect, test} from './support/fixtures';
import {Shopper} from './support/Shopper';

async function saveFavourite(shopper: Shopper, productName: string) {
  await shopper.openProduct(productName);
  await shopper.getButton(`Add ${productName} to favourites`).click();
  await shopper.openAccountLink('Favourites');
  await expect(shopper.getText(productName)).toBeVisible();
}

async function saveName(shopper: Shopper, name: string) {
  await shopper.openAccountLink('Edit profile');
  await shopper.page.getByLabel('Your name').fill(name);
  await shopper.getButton('Save').click();
  await expect(shopper.getText(name)).toBeVisible();
}

test('a favourite of a guest is saved after sign-in', async ({shopper}) => {
  await shopper.openProduct('Rattan Mirror');

  await shopper.getButton('Add Rattan Mirror to favourites').click();
  await shopper.completeSignIn();

  await expect(shopper.getButton('Remove Rattan Mirror from favourites')).toBeVisible();
  await shopper.openAccountLink('Favourites');
  await expect(shopper.getText('Rattan Mirror')).toBeVisible();
});

test('the number of a deleted account gets an empty profile', async ({shopper, page}) => {
  await shopper.signIn();
  await saveName(shopper, 'Deleted Customer');
  await saveFavourite(shopper, 'Rattan Mirror');

  await shopper.openAccountLink('Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await shopper.getButton('Delete my account').click();
  await expect(shopper.getText('Shop by category')).toBeVisible();
  await shopper.signIn();

  await expect(shopper.getText('Welcome')).toBeVisible();
  await shopper.getButton('Favourites').click();
  await expect(shopper.getText('No favourites yet')).toBeVisible();
});

test('a second customer on the phone sees nothing of the first', async ({
  shopper,
  staffApi,
  page,
}) => {
  await shopper.signIn();
  await saveName(shopper, 'First Customer');
  await saveFavourite(shopper, 'Rattan Mirror');
  const orderNumber = await shopper.orderProduct((await staffApi.createProduct()).name);
  await staffApi.advanceOrder(orderNumber, ['confirmed']);
  await expect(page.getByTestId('notification-tray')).toContainText(orderNumber);
  await shopper.getButton('Continue shopping').click();

  await shopper.openAccountLink('Sign out');
  await shopper.getButton('Yes, sign out').click();
  const secondShopper = new Shopper(page);
  await secondShopper.signIn();

  const firstCustomerData = new RegExp(`First Customer|${orderNumber}|${shopper.phone.slice(4)}`);
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(firstCustomerData);
  await expect(page.locator('body')).not.toContainText(firstCustomerData);
  for (const linkName of ['Favourites', 'Orders', 'Notifications']) {
    await secondShopper.openAccountLink(linkName);
    await expect(secondShopper.getText(`No ${linkName.toLowerCase()} yet`)).toBeVisible();
  }
});
