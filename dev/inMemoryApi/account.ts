import {http, HttpResponse} from 'msw';

import type {CodeReceipt, Profile, ProfileChanges, SignInResult} from '@/services/generatedApi';

import {getRouteUrl} from './responses';
import {createSeededData, SEED_TIMESTAMP} from './seededData';

export const SESSION_TOKEN = 'in-memory-session-token';

export function buildProfile(): Profile {
  return {
    id: 'profile-1',
    phone: '+233244123456',
    display_name: null,
    push_token: null,
    notify: true,
    created_at: SEED_TIMESTAMP,
  };
}

export const accountData = createSeededData(() => ({profile: buildProfile()}));

export const accountHandlers = [
  http.post(getRouteUrl('/auth/request-code'), () =>
    HttpResponse.json<CodeReceipt>({resend_after_seconds: 60}),
  ),
  http.post(getRouteUrl('/auth/verify'), () =>
    HttpResponse.json<SignInResult>({token: SESSION_TOKEN, profile_id: accountData.profile.id}),
  ),
  http.post(getRouteUrl('/auth/sign-out'), () => new HttpResponse(null, {status: 204})),
  http.get(getRouteUrl('/profile'), () => HttpResponse.json(accountData.profile)),
  http.patch<never, ProfileChanges>(getRouteUrl('/profile'), async ({request}) =>
    HttpResponse.json(Object.assign(accountData.profile, await request.json())),
  ),
];
