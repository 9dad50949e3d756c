export const bundles = {
  title: 'Bundles',
  detailTitle: 'Bundle',
  summary_one: '{{roomType}} · {{count}} item',
  summary_other: '{{roomType}} · {{count}} items',
  emptyTitle: 'No bundles yet',
  emptyHelp: 'Our designers are putting new room looks together.',
  contents: 'In this bundle',
  total: 'Bundle total',
  add: 'Add bundle to cart',
  someUnavailable: 'Items that are not available are left out of the total.',
  noneAvailable: 'Nothing in this bundle is available right now.',
};
