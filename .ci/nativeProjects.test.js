const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {existsSync, readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {it} = require('node:test');

const {dependencies} = require('../package.json');

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function runAutolinking(command, platform) {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args));
}

function listReactNativeModules(platform) {
  return Object.keys(runAutolinking('react-native-config', platform).dependencies);
}

function listLinkedPackages(platform) {
  const {modules} = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return [...modules.map(({packageName}) => packageName), ...listReactNativeModules(platform)];
}

/** Returns the manifests that Gradle merges from a package: its own and those of its AARs. */
function readLibraryManifests(packageName) {
  const directory = path.join('node_modules', packageName, 'android');
  const filePaths = readdirSync(directory, {recursive: true}).map(name =>
    path.join(directory, name),
  );
  return [
    ...filePaths
      .filter(filePath => filePath.includes('src/main/AndroidManifest'))
      .map(filePath => readFileSync(filePath, 'utf8')),
    ...filePaths
      .filter(filePath => filePath.endsWith('.aar'))
      .map(filePath => String(execFileSync('unzip', ['-p', filePath, 'AndroidManifest.xml']))),
  ];
}

function parsePermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)].map(
    match => match[1],
  );
}

for (const platform of ['android', 'ios']) {
  it(`autolinks every native dependency on ${platform}`, () => {
    const nativePackages = Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android`),
    );

    const linkedPackages = listLinkedPackages(platform);

    const unlinkedPackages = nativePackages.filter(name => !linkedPackages.includes(name));
    assert.ok(nativePackages.includes('react-native-screens'));
    assert.deepEqual(unlinkedPackages, []);
  });

  it(`autolinks no undeclared React Native module on ${platform}`, () => {
    const undeclaredModules = listReactNativeModules(platform).filter(name => !dependencies[name]);

    assert.deepEqual(undeclaredModules, []);
  });
}

it('declares or removes each Android permission that a library adds', () => {
  const appPermissions = parsePermissions(readFileSync(APP_MANIFEST_PATH, 'utf8'));

  const libraryPermissions = listLinkedPackages('android')
    .flatMap(readLibraryManifests)
    .flatMap(parsePermissions);

  const unlistedPermissions = libraryPermissions.filter(name => !appPermissions.includes(name));
  assert.ok(libraryPermissions.includes('android.permission.POST_NOTIFICATIONS'));
  assert.deepEqual(unlistedPermissions, []);
});
