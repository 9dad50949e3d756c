import {randomInt} from 'node:crypto';

import {expect, type Locator, type Page} from '@playwright/test';

import {readLastSms} from './readLastSms';

type TabName = 'Shop' | 'Bundles' | 'Inspire' | 'Cart' | 'Account';

/** A shopper with a phone number of their own, using the app in the browser preview. */
export class Shopper {
  readonly phone = `+23324${randomInt(1_000_000, 10_000_000)}`;

  constructor(readonly page: Page) {}

  /** Matches only the current screen; the screens under it stay in the DOM. */
  getText(text: string | RegExp): Locator {
    const onCurrentScreen = this.page.locator(':not([aria-hidden="true"] *, [inert] *):visible');
    return this.page.getByText(text, {exact: true}).and(onCurrentScreen);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getSubtotalBar(): Locator {
    return this.page.getByTestId('subtotal-bar').filter({has: this.page.getByRole('button')});
  }

  async launchApp(): Promise<void> {
    await this.page.goto('/preview.html');
  }

  /** Opens the home screen of a tab. The second tap pops the tab's stack. */
  async openTab(name: TabName): Promise<void> {
    const tab = this.page.getByRole('tab', {name});
    await tab.click();
    await tab.click();
  }

  async openAccountLink(name: string): Promise<void> {
    await this.openTab('Account');
    await this.getButton(name).click();
  }

  async searchProducts(searchText: string): Promise<void> {
    await this.openTab('Shop');
    await this.getButton('Search the shop').click();
    await this.page.getByRole('searchbox').fill(searchText);
  }

  async openProduct(name: string): Promise<void> {
    await this.searchProducts(name);
    await this.getText(name).click();
  }

  async addProduct(name: string, qty = 1): Promise<void> {
    await this.openProduct(name);
    for (let currentQty = 1; currentQty < qty; currentQty++) {
      await this.getButton(`Increase quantity of ${name}`).click();
    }
    await this.getButton('Add to cart').click();
  }

  /** Completes the Sign-in screen, which must be open. */
  async completeSignIn(): Promise<void> {
    await this.page.getByLabel('Mobile number').fill(this.phone.replace('+233', '0'));
    await this.getButton('Send code').click();
    const codeField = this.page.getByLabel('6-digit code');
    await expect(codeField).toBeAttached();
    await codeField.fill(await readLastSms(this.page.request, this.phone));
    await expect(codeField).not.toBeAttached();
  }

  async signIn(): Promise<void> {
    await this.openTab('Account');
    await this.getButton('Sign in').click();
    await this.completeSignIn();
  }

  async startCheckout(): Promise<void> {
    await this.openTab('Cart');
    await this.getText(/^(Choose a showroom|Change)$/).click();
    await this.page.getByRole('radio', {name: 'Dzifa Osu'}).click();
    await this.getButton('Checkout').click();
  }

  /** Submits the Review order screen, which must be open. Returns the order number. */
  async submitReview(): Promise<string> {
    await this.page.getByRole('checkbox').click();
    await this.getButton('Submit order').click();
    return this.getText(/^DZ-\d{6}-\d{4}$/).innerText();
  }

  /** Orders one product as a signed-in customer. Returns the order number. */
  async orderProduct(name: string, qty = 1): Promise<string> {
    await this.addProduct(name, qty);
    await this.startCheckout();
    return this.submitReview();
  }
}
