import {Buffer} from 'node:buffer';

import {expect, type Locator, type Page} from '@playwright/test';

/** A staff member using the console in a browser context of their own. */
export class StaffConsole {
  constructor(readonly page: Page) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  async followLink(name: string | RegExp): Promise<void> {
    await this.page.getByRole('link', {name}).first().click();
    await this.page.waitForLoadState();
  }

  /** Clicks a submit button, and waits for the text that the next page shows. */
  async submitForm(buttonName: string, expectedText: string): Promise<void> {
    await this.getButton(buttonName).click();
    await expect(this.page.getByText(expectedText).first()).toBeVisible();
    await this.page.waitForLoadState();
  }

  async signIn({email, password}: {email: string; password: string}): Promise<void> {
    await this.page.goto('/console');
    await this.page.getByLabel('Email address').fill(email);
    await this.page.getByLabel('Password').fill(password);
    await this.submitForm('Sign in', 'Sign out');
  }

  async previewImport(lines: string[]): Promise<void> {
    await this.page.goto('/console/products/import');
    const file = {name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'))};
    await this.page.getByLabel('Choose a spreadsheet').setInputFiles(file);
    await expect(this.page.getByText('File: stock.csv')).toBeVisible();
  }

  /** Uploads a screenshot `width` pixels wide as a photo. Returns the stored photo's URL. */
  async uploadPhoto(width = 400): Promise<string> {
    const photos = this.page.getByRole('region', {name: 'Photos'}).getByRole('listitem');
    const index = await photos.count();
    const buffer = await this.page.screenshot({clip: {x: 0, y: 0, width, height: 300}});
    const file = {name: 'photo.png', mimeType: 'image/png', buffer};
    await this.page.getByLabel('Add photos').setInputFiles(file);
    return photos.nth(index).locator('input').inputValue();
  }

  async pickProduct(name: string): Promise<void> {
    await this.page.getByLabel('Add a product').fill(name);
    await this.getButton(`Add ${name}`).click();
  }
}
