/** Messages by API error code. */
export const errors = {
  unknown: 'Something went wrong on our side. Please try again.',
  unreachable: 'We can’t reach Dzifa. Check your connection or data bundle, then try again.',
  not_found: 'We couldn’t find this. It may have been removed.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  invalid_input: 'Some details weren’t accepted. Check them and try again.',
  code_incorrect: 'Code incorrect',
  code_expired: 'That code has expired. Ask for a new one.',
  rate_limited: 'Try again later',
  sms_unavailable: 'Try again later',
  price_changed: 'Some prices have changed. Check the new total, then submit again.',
  insufficient_stock:
    'Some items have just sold out, so we’ve updated your order. Check it, then submit again.',
  showroom_unavailable: 'That showroom is closed for collection. Please choose another.',
  too_many_favourites: 'Your favourites are full. Remove one to make room.',
  too_many_open_requests:
    'You have three requests waiting for a designer. Withdraw one in My requests, or wait for a reply.',
  too_many_submitted_orders:
    'You have several orders waiting for us to confirm. You can order again once we confirm one, or you cancel one in Orders.',
};
