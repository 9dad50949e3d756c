import {randomInt} from 'node:crypto';

import type {APIRequestContext} from '@playwright/test';

import type {DesignRequest, Order, Product, Showroom} from '@/services/generatedApi';

import {API_URL} from './environment';
import {readLastSms} from './readLastSms';

/** A new customer who uses the API directly, for tests that do not need the app. */
export class CustomerApi {
  readonly phone = `+23320${randomInt(1_000_000, 10_000_000)}`;
  private headers: Record<string, string> = {};

  constructor(private readonly context: APIRequestContext) {}

  async sendRequest<Result>(method: string, path: string, data?: object): Promise<Result> {
    const options = {method, data, headers: this.headers, failOnStatusCode: true};
    return (await this.context.fetch(API_URL + path, options)).json();
  }

  async signIn(): Promise<void> {
    await this.sendRequest('POST', '/auth/request-code', {phone: this.phone});
    const smsText = await readLastSms(this.context, this.phone);
    const body = {phone: this.phone, code: smsText.match(/\d{6}/)?.[0]};
    const {token} = await this.sendRequest<{token: string}>('POST', '/auth/verify', body);
    this.headers = {Authorization: `Bearer ${token}`};
  }

  async orderProduct(product: Product): Promise<Order> {
    const [showroom] = await this.sendRequest<Showroom[]>('GET', '/showrooms');
    return this.sendRequest('POST', '/orders', {
      showroom_id: showroom?.id,
      lines: [{product_id: product.id, qty: 1, unit_price_pesewas: product.price_pesewas}],
      subtotal_pesewas: product.price_pesewas,
      details_confirmed: true,
    });
  }

  sendDesignRequest(budgetPesewas: number): Promise<DesignRequest> {
    return this.sendRequest('POST', '/design-requests', {
      room_type: 'Living room',
      room_size: '4 × 5 m',
      style: 'boho',
      budget_pesewas: budgetPesewas,
      contact_time: 'Evening',
    });
  }
}
