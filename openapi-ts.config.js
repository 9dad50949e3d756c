// Generates the validators for the API responses that the phone stores.
const STORED_SCHEMA_NAMES = [
  'Album',
  'Bundle',
  'BundleListing',
  'Category',
  'DesignRequest',
  'NotificationPage',
  'Order',
  'ProductDetail',
  'ProductPage',
  'Profile',
];

/** @type {import('@hey-api/openapi-ts').UserConfig} */
module.exports = {
  input: './server/openapi.json',
  output: {path: './src/services/generatedSchemas', entryFile: false},
  logs: {file: false},
  parser: {
    filters: {
      operations: {exclude: ['/./']},
      schemas: {include: STORED_SCHEMA_NAMES},
      orphans: true,
    },
  },
  plugins: [
    {
      name: 'zod',
      compatibilityVersion: 'mini',
      definitions: {name: '{{name}}Schema'},
      // Screens depend on a value's type, and checking UUID and date formats would slow the launch.
      '~resolvers': {string: context => context.nodes.base(context)},
    },
  ],
};
