import {expect, test} from './support/fixtures';
import type {Shopper} from './support/Shopper';

async function addSpace(shopper: Shopper, textsByLabel: Record<string, string>) {
  await shopper.getButton('Add a space').click();
  for (const [label, text] of Object.entries(textsByLabel)) {
    await shopper.page.getByLabel(label, {exact: true}).fill(text);
  }
  await shopper.getButton('Save space').click();
}

test('a saved space is checked against each product', async ({shopper}) => {
  await shopper.openProduct('Rattan Mirror');

  await addSpace(shopper, {Name: 'Hall corner', Width: '90 cm', Depth: '45', Height: '200'});

  await expect(shopper.getText('Fits Hall corner, 9 cm to spare')).toBeVisible();
  await shopper.openProduct('Walnut Console Table');
  await expect(shopper.getText('30 cm too wide')).toBeVisible();
});

test('the space filter and the verdict agree on an exact fit', async ({shopper}) => {
  await shopper.getButton('Mirrors').click();
  await shopper.getButton('Filters').click();

  await addSpace(shopper, {Name: 'Alcove', Width: '52'});
  await shopper.getButton('Show results').click();

  await expect(shopper.getText(/ Mirror$/)).toHaveText(['Brass Capsule Mirror']);
  await shopper.getText('Brass Capsule Mirror').click();
  await expect(shopper.getText('Fits Alcove, with nothing to spare')).toBeVisible();
});
