import {randomInt} from 'node:crypto';

import type {APIRequestContext} from '@playwright/test';

import type {Category, OrderStatus, Product} from '@/services/generatedApi';

/** A manager's client for the staff API. */
export class StaffApi {
  constructor(private readonly context: APIRequestContext) {}

  async sendRequest<Result>(method: string, path: string, data?: object): Promise<Result> {
    const response = await this.context.fetch(path, {method, data, failOnStatusCode: true});
    return response.json();
  }

  /** Creates a product with a unique name, which a test can change without affecting others. */
  async createProduct(fields: Partial<Product> = {}): Promise<Product> {
    const [category] = await this.sendRequest<Category[]>('GET', '/categories');
    return this.sendRequest('POST', '/staff/products', {
      category_id: category?.id,
      name: `Oak Bench ${randomInt(100_000, 1_000_000)}`,
      price_pesewas: 50000,
      stock_qty: 10,
      ...fields,
    });
  }

  async updateProduct(product: Product, changes: Partial<Product>): Promise<void> {
    await this.sendRequest('PATCH', `/staff/products/${product.id}`, changes);
  }

  async findOrderId(orderNumber: string): Promise<string | undefined> {
    const {items} = await this.sendRequest<{items: {id: string}[]}>(
      'GET',
      `/staff/orders?q=${orderNumber}`,
    );
    return items[0]?.id;
  }

  async advanceOrder(orderNumber: string, statuses: OrderStatus[]): Promise<void> {
    const orderId = await this.findOrderId(orderNumber);
    for (const status of statuses) {
      await this.sendRequest('POST', `/staff/orders/${orderId}/status`, {status});
    }
  }
}
