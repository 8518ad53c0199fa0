import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

let outputDirectory;

const readOutput = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath), 'utf8');

function listPermissions(manifests, isRemoval) {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const names = elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoval)
    .map((element) => /android:name="([^"]+)"/.exec(element)[1]);
  return [...new Set(names)];
}

function readLibraryManifests() {
  const packageNames = fs
    .readdirSync(MODULES_DIRECTORY)
    .flatMap((name) =>
      name.startsWith('@')
        ? fs.readdirSync(path.join(MODULES_DIRECTORY, name)).map((child) => `${name}/${child}`)
        : name,
    );
  const manifestPaths = packageNames.map((name) =>
    path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'),
  );
  return manifestPaths
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
}

// Prebuild generates the native projects from a template inside the expo package. It needs no platform SDK.
beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'twofold-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  fs.symlinkSync(MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.join(MODULES_DIRECTORY, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

it('removes from the Android release every permission that the app or a library declares', () => {
  const appManifests = ['main', 'release'].map((sourceSet) =>
    readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  const declaredPermissions = listPermissions([...appManifests, ...readLibraryManifests()], false);

  expect(listPermissions(appManifests, true)).toEqual(expect.arrayContaining(declaredPermissions));
});

it('keeps INTERNET for Android debug builds', () => {
  expect(listPermissions([readOutput('android/app/src/main/AndroidManifest.xml')], false)).toEqual([
    'android.permission.INTERNET',
  ]);
});

it('turns Android cloud backup off', () => {
  expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

it('has no iOS usage description', () => {
  expect(readOutput('ios/Twofold/Info.plist')).not.toContain('UsageDescription');
});

it.each([
  '<key>NSPrivacyTracking</key><false/>',
  '<key>NSPrivacyTrackingDomains</key><array/>',
  '<key>NSPrivacyCollectedDataTypes</key><array/>',
])('declares %s in the iOS privacy manifest', (entry) => {
  expect(readOutput('ios/Twofold/PrivacyInfo.xcprivacy').replace(/>\s+</g, '><')).toContain(entry);
});
