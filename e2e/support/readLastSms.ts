import type {APIRequestContext} from '@playwright/test';

import {API_URL} from './environment';

/** Returns the last text that the development server's fake sender recorded for `phone`. */
export async function readLastSms(context: APIRequestContext, phone: string): Promise<string> {
  const response = await context.get(`${API_URL}/dev/last-messages`, {failOnStatusCode: true});
  return (await response.json()).sms[phone];
}
