/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/services/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/generatedApi.ts',
  exportName: 'generatedApi',
  filterEndpoints: (_name, {path}) => !path.startsWith('/staff'),
};
