const assert = require('node:assert/strict');
const {spawnSync} = require('node:child_process');
const {randomUUID} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {before, describe, it} = require('node:test');

const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|src\/testing)\/|^\/src\/.*\.test\.|\/node_modules\/(react-native-web|react-dom|msw)\//;
// Differs from the URL of every earlier run that Metro may have cached.
const API_URL = `https://${randomUUID()}.example.com`;

function runBundle(apiUrl) {
  const env = {...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl};
  return spawnSync('npm', ['run', 'bundle'], {env, encoding: 'utf8'});
}

function readBundle(platform) {
  const {fileMetadata} = JSON.parse(readFileSync('build/metadata.json'));
  const bytecodePath = `build/${fileMetadata[platform].bundle}`;
  const {sources} = JSON.parse(readFileSync(`${bytecodePath}.map`));
  return {bytecode: readFileSync(bytecodePath), sources};
}

for (const apiUrl of [undefined, 'http://api.example.com', 'api.example.com', 'https://']) {
  it(`refuses to bundle when EXPO_PUBLIC_API_URL is ${apiUrl}`, () => {
    const {status, stderr} = runBundle(apiUrl);

    assert.notEqual(status, 0);
    assert.match(stderr, /needs EXPO_PUBLIC_API_URL to be an HTTPS base URL/);
  });
}

describe('the release bundle', () => {
  before(() => {
    const {status, stderr} = runBundle(API_URL);
    assert.equal(status, 0, stderr);
  });

  for (const platform of ['android', 'ios']) {
    it(`for ${platform} is under ${MAX_BYTECODE_BYTES} bytes`, context => {
      const {bytecode} = readBundle(platform);

      context.diagnostic(`${bytecode.length} bytes`);
      assert.ok(bytecode.length < MAX_BYTECODE_BYTES);
    });

    it(`for ${platform} holds no development code`, () => {
      const {sources} = readBundle(platform);

      const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(developmentSources, []);
    });

    it(`for ${platform} holds the current EXPO_PUBLIC_API_URL`, () => {
      assert.ok(readBundle(platform).bytecode.includes(API_URL));
    });

    // Any other Metro that starts in this directory empties NativeWind's generated stylesheet.
    it(`for ${platform} holds the compiled stylesheet`, () => {
      assert.ok(readBundle(platform).bytecode.includes('--color-canvas'));
    });
  }
});
